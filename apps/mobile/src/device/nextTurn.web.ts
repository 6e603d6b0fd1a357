// A browser holds chained timers back by 4 ms each, and by a second in a hidden tab.
export function onNextTurn(work: () => void): () => void {
  const { port1, port2 } = new MessageChannel();
  function close(): void {
    port1.onmessage = null;
    port1.close();
  }
  port1.onmessage = (): void => {
    close();
    work();
  };
  port2.postMessage(null);
  return close;
}
