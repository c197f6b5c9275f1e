import { writeFileSync } from 'node:fs';

import { buildBank } from '@/content/build/bank';

for (const [file, text] of buildBank()) writeFileSync(file, text);
