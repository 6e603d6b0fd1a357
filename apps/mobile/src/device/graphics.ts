/** Whether this phone has WebGL2, which three needs and some old Android phones lack. */
export async function canDraw3D(): Promise<boolean> {
  const { GLView } = await import('expo-gl');
  const context = await GLView.createContextAsync();
  const supported = context instanceof WebGL2RenderingContext;
  await GLView.destroyContextAsync(context);
  return supported;
}
