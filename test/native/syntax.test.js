import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import {parse, registerDynamicLanguage} from '@ast-grep/napi';
import {XMLValidator} from 'fast-xml-parser';

import {
  listFiles,
  listKotlinFiles,
  listSwiftFiles,
  readText,
} from './projectFiles';

registerDynamicLanguage({kotlin, swift});

// The parser recovers from a missing token by inserting a zero-width node.
function findErrorLines(node) {
  const {start, end} = node.range();
  if (node.kind() === 'ERROR' || start.index === end.index) {
    return [start.line + 1];
  }
  return node.children().flatMap(findErrorLines);
}

function checkSyntax(language, source) {
  return findErrorLines(parse(language, source).root());
}

it.each([
  ['swift', 'func f() { g(1 }'],
  ['kotlin', 'fun f() { g(1 }'],
])('detects a missing parenthesis in %s', (language, source) => {
  expect(checkSyntax(language, source)).toContain(1);
});

it.each(listSwiftFiles())('parses %s as Swift', file => {
  expect(checkSyntax('swift', readText(file))).toEqual([]);
});

it.each(listKotlinFiles())('parses %s as Kotlin', file => {
  expect(checkSyntax('kotlin', readText(file))).toEqual([]);
});

it.each([
  ...listFiles('android/app/src', '.xml'),
  ...listFiles('ios/Lamplit', '.storyboard'),
  ...listFiles('ios/Lamplit.xcodeproj', '.xcscheme'),
])('parses %s as XML', file => {
  expect(XMLValidator.validate(readText(file))).toBe(true);
});
