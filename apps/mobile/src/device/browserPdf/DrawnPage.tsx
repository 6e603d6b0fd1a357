import type { PDFDocumentProxy, RenderTask } from 'pdfjs-dist';
import { useEffect, useRef, type ReactElement } from 'react';

interface Props {
  pdf: PDFDocumentProxy;
  number: number;
  /** The room that the page is fitted into. */
  width: number;
  height: number;
}

export function DrawnPage({ pdf, number, width, height }: Props): ReactElement {
  const holder = useRef<HTMLDivElement>(null);

  useEffect(() => {
    let drawing: RenderTask | undefined;
    let wanted = true;

    async function draw(): Promise<void> {
      const page = await pdf.getPage(number);
      if (!wanted) return;
      const natural = page.getViewport({ scale: 1 });
      const fit = Math.min(width / natural.width, height / natural.height);
      const viewport = page.getViewport({ scale: fit * devicePixelRatio });
      const canvas = document.createElement('canvas');
      [canvas.width, canvas.height] = [viewport.width, viewport.height];
      canvas.style.cssText = `display: block; width: ${Math.floor(fit * natural.width)}px`;
      drawing = page.render({ canvas, viewport });
      const [{ items }] = await Promise.all([page.getTextContent(), drawing.promise]);
      // What a screen reader finds in place of the picture.
      canvas.textContent = items.map((item) => ('str' in item ? item.str : '')).join(' ');
      if (wanted) holder.current?.replaceChildren(canvas);
      page.cleanup();
    }

    // Drawing is cut short whenever the page is left, and one bad page should not close the book.
    draw().catch(() => undefined);
    return () => {
      wanted = false;
      drawing?.cancel();
    };
  }, [pdf, number, width, height]);

  return <div ref={holder} style={{ margin: 'auto' }} />;
}
