const COMPONENT_OR_HOOK = /^(use[A-Z]|[A-Z][a-z])/;
const READS_OUTSIDE =
  /^(current(Library|Locks|Today|Entitlement|Language)|activeReplica|deviceTimeZone|i18n\.t|use\w+\.getState)$/;
const FORMATTER_MODULE = /i18n\/(format|errors)$/;
/** These run their callback at once, so it is part of the render. */
const ITERATES = /^(map|flatMap|filter|find|some|every|reduce|sort|from|useMemo)$/;

const nameOf = (fn) => fn.id?.name ?? fn.parent.id?.name ?? '';

function isInRender(node) {
  let fn = node.parent;
  while (fn && !fn.type.includes('Function')) fn = fn.parent;
  if (!fn) return false;
  const { callee } = fn.parent;
  if (ITERATES.test(callee?.property?.name ?? callee?.name ?? '')) return isInRender(fn);
  return COMPONENT_OR_HOOK.test(nameOf(fn));
}

export const renderingRules = {
  /** The React Compiler caches what a render computes, and cannot see these values change. */
  'no-outside-reads': {
    create(context) {
      const formatters = new Set();
      const report = (node, message) => context.report({ node, message });
      return {
        ImportSpecifier({ local, parent }) {
          if (FORMATTER_MODULE.test(parent.source.value) && local.name !== 'errorCode') {
            formatters.add(local.name);
          }
        },
        'CallExpression, NewExpression'(node) {
          if (!isInRender(node)) return;
          const callee = context.sourceCode.getText(node.callee);
          if (formatters.has(callee)) report(node, `Take ${callee} from useFormat().`);
          if (READS_OUTSIDE.test(callee)) report(node, 'This would go stale. Read it with a hook.');
          if (/^(dayjs|Date|Date\.now)$/.test(callee) && node.arguments.length === 0) {
            report(node, 'Take the time from useNow() or useToday().');
          }
        },
        'MemberExpression[property.name=/^(formState|watch|getValues)$/]'(node) {
          if (isInRender(node))
            report(node, 'A form changes in place. Use useFormState or useWatch.');
        },
        'CallExpression[callee.name="useTask"] :function'(node) {
          report(node, 'A new function restarts the task. Make it with useCallback first.');
        },
        'ExpressionStatement[directive=/^use (no )?memo$/]'(node) {
          report(node, 'The React Compiler compiles every component and hook.');
        },
      };
    },
  },
};
