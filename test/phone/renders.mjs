/** React's tags for a function, a class, a `forwardRef` and a simple `memo`. */
const COMPONENT_TAGS = [0, 1, 11, 15];
/** React's flag on a component that it has called in this commit. */
const PERFORMED_WORK = 1;

const nameOf = ({ type }) => type.displayName || type.name || type.render?.name || 'Anonymous';

/** A part of the tree that React skipped keeps the very children that it had. */
function visit(fiber, onRender, parents) {
  const isRendered = COMPONENT_TAGS.includes(fiber.tag) && fiber.flags & PERFORMED_WORK;
  const names = isRendered ? [...parents, nameOf(fiber)] : parents;
  if (isRendered) onRender(names);
  if (fiber.child === fiber.alternate?.child) return;
  for (let child = fiber.child; child; child = child.sibling) visit(child, onRender, names);
}

/**
 * The hook through which React tells its developer tools of each commit, in a release bundle too.
 * `onRender` is given the name of each component that rendered, after those of its parents that did.
 */
export const renderHook = (engine, onRender) => ({
  supportsFiber: true,
  inject: () => 1,
  onCommitFiberRoot: (_, root) => engine.native(() => visit(root.current, onRender, [])),
});
