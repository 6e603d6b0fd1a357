export async function shareText(text: string): Promise<'offered' | 'copied'> {
  if (!navigator.canShare?.({ text })) {
    await navigator.clipboard.writeText(text);
    return 'copied';
  }
  await navigator.share({ text }).catch((error: DOMException) => {
    if (error.name !== 'AbortError') throw error;
  });
  return 'offered';
}
