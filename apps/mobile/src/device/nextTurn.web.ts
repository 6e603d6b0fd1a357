// A browser holds chained timers back by 4 ms each, and by a second in a hidden tab.
const { port1, port2 } = new MessageChannel();
const waiting: { work?: () => void }[] = [];
port1.onmessage = (): void => waiting.shift()?.work?.();

export function onNextTurn(work: () => void): () => void {
  const turn: { work?: () => void } = { work };
  waiting.push(turn);
  port2.postMessage(null);
  return () => void (turn.work = undefined);
}
