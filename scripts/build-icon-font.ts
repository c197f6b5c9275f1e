import { readFile, writeFile } from 'node:fs/promises';

import ionicons from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json';
import subsetFont from 'subset-font';

import listed from '@/assets/fonts/icons.json';

const FULL_FONT = '@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Ionicons.ttf';

/** Cuts Ionicons down to the names in icons.json, and fills in their code points there. */
async function main(): Promise<void> {
  const icons = Object.entries(ionicons).filter(([name]) => name in listed);
  const characters = String.fromCodePoint(...icons.map(([, codePoint]) => codePoint));
  const font = await readFile(require.resolve(FULL_FONT));
  await writeFile(
    'assets/fonts/icons.ttf',
    await subsetFont(font, characters, { targetFormat: 'truetype' }),
  );
  await writeFile(
    'assets/fonts/icons.json',
    `${JSON.stringify(Object.fromEntries(icons), null, 2)}\n`,
  );
}

void main();
