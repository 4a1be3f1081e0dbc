/** Fails when a string of src/shared/i18n/en/ is never requested. The type check finds the reverse. */
import path from 'node:path';

import ts from 'typescript';

import { en } from '../src/shared/i18n/en';

const ROOT_DIRECTORY = path.join(__dirname, '..');
const PLURAL_SUFFIX = /_(ordinal_)?(zero|one|two|few|many|other)$/;

function listKeys(value: unknown, prefix: string[] = []): string[] {
  if (typeof value !== 'object' || value === null || Array.isArray(value)) {
    return [prefix.join('.').replace(PLURAL_SUFFIX, '')];
  }
  return Object.entries(value).flatMap(([name, child]) => listKeys(child, [...prefix, name]));
}

function createProgram(): ts.Program {
  const { config } = ts.readConfigFile(path.join(ROOT_DIRECTORY, 'tsconfig.json'), ts.sys.readFile);
  const { fileNames, options } = ts.parseJsonConfigFileContent(config, ts.sys, ROOT_DIRECTORY);
  return ts.createProgram(fileNames, options);
}

/** The type of a template is the union of the keys that it can produce. An array lists fallbacks. */
function listPossibleKeys(checker: ts.TypeChecker, argument: ts.Expression): string[] {
  if (ts.isArrayLiteralExpression(argument)) {
    return argument.elements.flatMap((element) => listPossibleKeys(checker, element));
  }
  const type = checker.getTypeAtLocation(argument);
  const members = type.isUnion() ? type.types : [type];
  return members.flatMap((member) => (member.isStringLiteral() ? member.value : []));
}

function listRequestedKeys(program: ts.Program): string[] {
  const checker = program.getTypeChecker();
  const keys: string[] = [];
  function visitNode(node: ts.Node): void {
    if (ts.isCallExpression(node) && node.expression.getText() === 't' && node.arguments[0]) {
      keys.push(...listPossibleKeys(checker, node.arguments[0]));
    }
    ts.forEachChild(node, visitNode);
  }
  for (const file of program.getSourceFiles()) if (!file.isDeclarationFile) visitNode(file);
  return keys;
}

const requestedKeys = listRequestedKeys(createProgram());
const unusedKeys = listKeys(en).filter(
  (key) => !requestedKeys.some((requestedKey) => `${key}.`.startsWith(`${requestedKey}.`)),
);
if (unusedKeys.length > 0) {
  console.error(`Unused translation keys:\n${[...new Set(unusedKeys)].join('\n')}`);
  process.exitCode = 1;
}
