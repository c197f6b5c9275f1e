import { bankFigures } from '@/content/build/figures';
import { listSources } from '@/content/build/source';
import { verify } from '@/content/build/verify';

const pathPart = process.argv[2] ?? '';
const sources = listSources().filter(({ file }) => file.includes(pathPart));
if (sources.length === 0) throw new Error(`No question's path contains "${pathPart}".`);

const questions = sources.flatMap((source) => {
  try {
    return [verify(source)];
  } catch (error) {
    console.error((error as Error).message);
    process.exitCode = 1;
    return [];
  }
});
console.log(bankFigures(questions));
