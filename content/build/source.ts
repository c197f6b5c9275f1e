import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import type { Proof } from '@/content/kit';
import { type Question, type Subtopic, SUBTOPICS, type Topic, TOPICS } from '@/study/question';

export interface Source {
  /** The Markdown file. Its proof has the same name, ending in `.proof.ts`. */
  file: string;
  topic: Topic;
  subtopic: Subtopic;
}

export const CONTENT_FOLDER = path.join(__dirname, '..');

const LAYOUT =
  /^---\nid: (.+)\ndifficulty: (.+)\n---\n([\s\S]*?)\n## Options\n([\s\S]*?)\n## Explanation\n([\s\S]*)$/;
const OPTION = /^- \[([ x])\] (.+)$/;

export function listSources(): Source[] {
  return TOPICS.flatMap((topic) =>
    SUBTOPICS.flatMap((subtopic) => {
      const folder = path.join(CONTENT_FOLDER, topic, subtopic);
      return (existsSync(folder) ? readdirSync(folder) : [])
        .filter((name) => name.endsWith('.md'))
        .map((name) => ({ file: path.join(folder, name), topic, subtopic }));
    }),
  );
}

export function parseQuestion(text: string, topic: Topic, subtopic: Subtopic): Question {
  const parts = LAYOUT.exec(text.replace(/\r\n/g, '\n'))?.map((part) => part.trim());
  if (!parts) {
    throw new Error('expected a header with id and difficulty, a stem, Options and Explanation');
  }
  const [, id, difficulty, stem, optionLines, explanation] = parts;
  if (!/^[123]$/.test(difficulty)) throw new Error(`difficulty is ${difficulty}, not 1, 2 or 3`);
  const options = optionLines.split('\n').map((line) => {
    const option = OPTION.exec(line.trim());
    if (!option) throw new Error(`an option must be one line after "- [ ]" or "- [x]": ${line}`);
    return { isKey: option[1] === 'x', text: option[2] };
  });
  const keyCount = options.filter(({ isKey }) => isKey).length;
  if (keyCount !== 1) throw new Error(`${keyCount} options are marked [x], not 1`);
  return {
    id,
    topic,
    subtopic,
    stem,
    options: options.map((option) => option.text),
    correctIndex: options.findIndex(({ isKey }) => isKey),
    explanation,
    difficulty: Number(difficulty) as Question['difficulty'],
  };
}

export function readSource({ file }: Source): string {
  return readFileSync(file, 'utf8');
}

export function loadProof({ file }: Source): Proof | null {
  const proofFile = file.replace(/\.md$/, '.proof.ts');
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- found by name at run time
  return existsSync(proofFile) ? (require(proofFile) as { proof: Proof }).proof : null;
}
