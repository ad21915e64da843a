// The project's own ESLint rules.
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const ROOT = path.join(import.meta.dirname, '..');
const APP = path.join(ROOT, 'native/src');
const FEATURE_ROOTS = [path.join(ROOT, 'backend/src/services'), path.join(APP, 'features')];

function featureOf(file) {
  const root = FEATURE_ROOTS.find((each) => file.startsWith(each + path.sep));
  return root && path.join(root, path.relative(root, file).split(path.sep)[0]);
}

const importedFeature = (file, source) =>
  featureOf(source.startsWith('@/') ? path.join(APP, source.slice(2)) : path.resolve(file, '..', source));

const usedBy = new Map();

function featuresUsedBy(feature) {
  if (!usedBy.has(feature)) {
    const files = readdirSync(feature, { recursive: true }).filter((name) => name.endsWith('.js'));
    const used = files
      .map((name) => path.join(feature, name))
      .flatMap((file) =>
        [...readFileSync(file, 'utf8').matchAll(/from '([^']+)'/g)].map(([, source]) =>
          importedFeature(file, source),
        ),
      );
    usedBy.set(feature, new Set(used.filter(Boolean)));
  }
  return usedBy.get(feature);
}

function shortestWay(from, to) {
  const ways = new Map([[from, [from]]]);
  for (const [feature, way] of ways)
    for (const next of featuresUsedBy(feature)) if (!ways.has(next)) ways.set(next, [...way, next]);
  return ways.get(to);
}

const noFolderCycle = {
  create: (context) => ({
    'ImportDeclaration, ExportNamedDeclaration[source]'(node) {
      const own = featureOf(context.filename);
      const other = importedFeature(context.filename, node.source.value);
      const back = own && other && other !== own && shortestWay(other, own);
      if (!back) return;
      const circle = [own, ...back].map((feature) => path.basename(feature)).join(' → ');
      context.report({ node, message: `These features import one another: ${circle}.` });
    },
  }),
};

const PHYSICAL_CLASS =
  /(?:^|[\s:])(-?(?:[mp][lr]|left|right)-(?:[\d[]|auto|px|full)\S*|(?:border-[lr]|rounded-[tb]?[lr]|text-(?:left|right))(?![a-z])|(?:rtl|ltr):)/;
const PHYSICAL_STYLE = /^(margin|padding|border)\w*(Left|Right)/;

const noPhysicalSide = {
  create(context) {
    const refuse = (node, side) =>
      side &&
      context.report({
        node,
        message: `${side} does not follow a right-to-left language. Use start or end.`,
      });
    return {
      Literal: (node) => refuse(node, PHYSICAL_CLASS.exec(node.value)?.[1]),
      TemplateElement: (node) => refuse(node, PHYSICAL_CLASS.exec(node.value.raw)?.[1]),
      Property: (node) => refuse(node, PHYSICAL_STYLE.exec(node.key.name)?.[0]),
      'JSXAttribute[name.name=/[sS]tyle$/] Property[key.name=/^(left|right)$/]': (node) =>
        refuse(node, node.key.name),
      'Property[key.name=textAlign] > Literal[value=/left|right/]': (node) => refuse(node, node.value),
    };
  },
};

export const projectRules = {
  rules: { 'no-folder-cycle': noFolderCycle, 'no-physical-side': noPhysicalSide },
};
