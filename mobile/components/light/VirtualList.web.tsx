import { Fragment, memo, startTransition, useEffect, useImperativeHandle } from 'react';
import { useLayoutEffect, useRef, useState } from 'react';
import { flushSync } from 'react-dom';
import { domElement } from './domElement';
import { readPlace, restorePlace, type ListPlace } from './listPlace';
import { RowWindow, type Span } from './rowWindow';
import { isAtEnd, isSteadied, jumpOnEndKey, scrollToEnd, steadyScrollbar } from './scrollToEnd';
import type { VirtualListProps } from './VirtualList';

/** About how much of the window a screen's bars and title take. */
const AROUND_LIST = 200;
/** The list draws anew each time that it has been scrolled this far. */
const STEP = 128;

interface RowProps extends Pick<VirtualListProps, 'renderItem'> {
  line: string;
}

const Row = memo(function Row({ line, renderItem }: RowProps) {
  return renderItem({ item: line });
});

const Room = ({ height }: { height: number }) =>
  height > 0 && <div style={{ height, flexShrink: 0, overflowAnchor: 'none' }} />;

/** What is in view, and as much again above and below. */
function spanOf(scroller: HTMLElement, header: HTMLElement): Span {
  const top = Math.round((scroller.scrollTop - header.offsetHeight) / STEP) * STEP;
  return { from: top - scroller.clientHeight, to: top + 2 * scroller.clientHeight };
}

/**
 * react-native-web's FlatList can be scrolled only as far as it has drawn, and draws on when the
 * browser is idle, which may be never. This one has its whole length at once, and draws as it scrolls.
 * The browser's scroll anchoring hides the difference between a guessed height and the real one.
 */
export default function VirtualList(props: VirtualListProps) {
  const { data, renderItem, header, footer, empty, onScrollOffsetChange, ref } = props;
  const scroller = useRef<HTMLDivElement>(null);
  const top = useRef<HTMLDivElement>(null);
  const [rowWindow] = useState(() => new RowWindow());
  const [span, setSpan] = useState<Span>({ from: 0, to: window.innerHeight - AROUND_LIST });
  const [aim, setAim] = useState<{ index: number; viewPosition: number } | null>(null);
  const drawn = useRef(data);
  const place = useRef<ListPlace>(null);

  const [follow] = useState(() => () => {
    if (!scroller.current || !top.current) return;
    place.current = readPlace(scroller.current, drawn.current);
    rowWindow.see(place.current.seen.keys());
    const next = spanOf(scroller.current, top.current);
    setSpan((last) => (last.from === next.from && last.to === next.to ? last : next));
  });

  const [watchSize] = useState(() => {
    const sizes = new ResizeObserver((entries) => {
      for (const { target, contentRect } of entries) {
        const line = target.getAttribute('data-line');
        if (line !== null && !isSteadied(target)) rowWindow.measure(line, contentRect.height);
      }
      // The rows out of view can wait for a key that is typed meanwhile.
      startTransition(follow);
    });
    return (element: Element | null) => {
      if (!element) return;
      sizes.observe(element);
      return () => sizes.unobserve(element);
    };
  });
  useEffect(() => watchSize(scroller.current), [watchSize]);

  useImperativeHandle(ref, () => ({
    props: { data },
    scrollToOffset({ offset }) {
      scroller.current?.scroll(0, offset);
      follow();
    },
    scrollToEnd: () => setAim({ index: data.length - 1, viewPosition: 1 }),
    scrollToIndex: setAim,
  }));

  useLayoutEffect(() => {
    if (data === drawn.current) return;
    drawn.current = data;
    if (!scroller.current || !place.current) return;
    restorePlace(scroller.current, data, place.current);
    follow();
  }, [data, follow]);

  useLayoutEffect(() => {
    const view = scroller.current;
    if (!aim || !view) return;
    const cell = view.querySelector<HTMLElement>(`[data-index="${aim.index}"]`);
    if (cell)
      view.scroll(0, cell.offsetTop - aim.viewPosition * (view.clientHeight - cell.offsetHeight));
    follow();
    setAim(null);
  }, [aim, follow]);

  function onScroll({ currentTarget: view }: { currentTarget: HTMLElement }) {
    const wasAtEnd = isAtEnd(view);
    flushSync(follow);
    // The last rows may turn out taller than was guessed.
    if (wasAtEnd) scrollToEnd(view);
    onScrollOffsetChange?.(view.scrollTop);
  }

  const { rows, roomAfter } = rowWindow.draw(data, span, aim?.index);
  const children = (
    <>
      <div ref={top} className="box">
        {header}
      </div>
      {rows.map(({ line, index, roomBefore }) => (
        <Fragment key={line}>
          <Room height={roomBefore} />
          <div
            ref={watchSize}
            className="box"
            data-line={line}
            data-index={index}
            // Keys go on from the row with the focus, and a drag or an open sheet hangs on it.
            onFocus={() => rowWindow.keep(line)}
          >
            <Row line={line} renderItem={renderItem} />
          </div>
        </Fragment>
      ))}
      <Room height={roomAfter} />
      {data.length === 0 && empty}
      {footer}
    </>
  );
  return (
    <div
      ref={scroller}
      className="box scroller"
      onScroll={onScroll}
      onKeyDown={jumpOnEndKey}
      onPointerDown={steadyScrollbar}
    >
      {domElement('div', 'box', { style: props.contentContainerStyle, children })}
    </div>
  );
}
