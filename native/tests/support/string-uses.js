import { parseSync, traverse } from '@babel/core';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

/** Stands in a key for a part that is only known when the app runs. */
export const GAP = '*';

export const sourcesIn = (folder) =>
  readdirSync(folder, { recursive: true })
    .filter((file) => file.endsWith('.js'))
    .map((file) => ({ file, code: readFileSync(path.join(folder, file), 'utf8') }));

/** Each text that an expression can give. */
function textsOf(node) {
  if (node.type === 'StringLiteral') return [node.value];
  if (node.type === 'TemplateLiteral') return [node.quasis.map(({ value }) => value.cooked).join(GAP)];
  if (node.type === 'ConditionalExpression') return [node.consequent, node.alternate].flatMap(textsOf);
  return node.type === 'ArrayExpression' ? node.elements.flatMap(textsOf) : [GAP];
}

const optionOf = (object, name) => object?.properties?.find(({ key }) => key?.name === name)?.value;

/** What a call's `t` puts before its keys. A `t` that was passed in could belong to any file. */
function prefixOf(call) {
  if (call.node.callee.type === 'MemberExpression') return 'common:';
  const { init } = call.scope.getBinding('t').path.node;
  if (init?.callee?.name !== 'useTranslation') return `${GAP}:`;
  const [namespace, options] = init.arguments;
  const keyPrefix = optionOf(options, 'keyPrefix');
  return `${namespace ? textsOf(namespace)[0] : 'common'}:${keyPrefix ? `${textsOf(keyPrefix)[0]}.` : ''}`;
}

/** The keys that a file passes to `t`, as `{ file, key: 'namespace:path', optional }`. */
export function usesIn({ file, code }) {
  const uses = [];
  traverse(parseSync(code, { configFile: false, babelrc: false, parserOpts: { plugins: ['jsx'] } }), {
    CallExpression(call) {
      const { callee, arguments: args } = call.node;
      if ((callee.property ?? callee).name !== 't') return;
      const optional = Boolean(optionOf(args[1], 'defaultValue'));
      // Such a call takes everything beneath its key.
      const tail = optionOf(args[1], 'returnObjects') ? `.${GAP}` : '';
      for (const text of textsOf(args[0]))
        uses.push({ file, optional, key: (text.includes(':') ? '' : prefixOf(call)) + text + tail });
    },
  });
  return uses;
}
