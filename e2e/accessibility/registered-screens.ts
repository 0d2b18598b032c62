import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import ts from 'typescript';

const FEATURES = path.resolve(__dirname, '../../src/features');

function screensIn(node) {
  if (ts.isPropertyAssignment(node) && node.name.getText() === 'screens') {
    return node.initializer.elements.map(({ properties }) => {
      const literal = key =>
        properties.find(({ name }) => name.text === key).initializer.text;
      return {
        name: literal('name'),
        path: literal('path'),
        access: literal('access'),
      };
    });
  }
  return node.getChildren().flatMap(screensIn);
}

/** Read from the features' source, since Node cannot load React Native. */
export const registeredScreens = readdirSync(FEATURES, { recursive: true })
  .filter(file => file.endsWith('.feature.ts'))
  .sort()
  .flatMap(file =>
    screensIn(
      ts.createSourceFile(
        file,
        readFileSync(path.join(FEATURES, file), 'utf8'),
        ts.ScriptTarget.Latest,
        true,
      ),
    ),
  );
