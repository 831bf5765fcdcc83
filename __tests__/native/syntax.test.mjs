import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { describe, it } from 'node:test';

import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage } from '@ast-grep/napi';

const LANGUAGES = [
  { language: 'swift', extension: '.swift', invalidSource: 'func run() { print(1 }' },
  { language: 'kotlin', extension: '.kt', invalidSource: 'fun run() { print(1 }' },
];

registerDynamicLanguage({ kotlin, swift });

function listSourceFiles(extension) {
  return ['modules', 'targets']
    .flatMap((root) => readdirSync(root, { recursive: true }).map((file) => path.join(root, file)))
    .filter((file) => file.endsWith(extension));
}

/** The parser marks unexpected text as `ERROR`, and inserts an empty leaf for a missing token. */
function findErrorLines(node) {
  const isError = node.kind() === 'ERROR' || (node.isLeaf() && node.text() === '');
  return isError ? [node.range().start.line + 1] : node.children().flatMap(findErrorLines);
}

for (const { language, extension, invalidSource } of LANGUAGES) {
  describe(`the ${language} parser`, () => {
    it('reports an unclosed parenthesis', () => {
      assert.deepEqual(findErrorLines(parse(language, invalidSource).root()), [1]);
    });

    for (const file of listSourceFiles(extension)) {
      it(`accepts ${file}`, () => {
        assert.deepEqual(findErrorLines(parse(language, readFileSync(file, 'utf8')).root()), []);
      });
    }
  });
}
