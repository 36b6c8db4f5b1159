import {
  Fragment,
  memo,
  startTransition,
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from "react";
import { GUESSED_ROW_HEIGHT, gutters, type ListProps } from "./list-props";

// In a browser FlashList leaves its recycled rows out of order, which misleads a screen reader, and
// FlatList loses its place while another screen covers it. Here rows stand in numbered slots, in blocks.

const BLOCK_ROWS = 5;
/** Half a screen, as on a phone. */
const NEAR_PX = 400;

/** Reports when a child of the list comes near the view, or leaves it. */
function watchNearness(
  child: HTMLElement | null,
  report: (near: boolean, height: number) => void,
): () => void {
  const observer = new IntersectionObserver(
    (changes) => {
      // A list that is hidden or covered stays as it was.
      if (!child?.checkVisibility()) return;
      // What is only near must not hold up a frame of what is in view.
      startTransition(() => {
        for (const { isIntersecting, boundingClientRect } of changes)
          report(isIntersecting, boundingClientRect.height);
      });
    },
    { root: child?.parentElement, rootMargin: `${NEAR_PX}px 0px` },
  );
  if (child) observer.observe(child);
  return () => observer.disconnect();
}

interface BlockProps {
  /** Null while its rows are skipped. It then asks for them, from `index`, as it comes near. */
  children: ReactNode;
  index: number;
  onGapReached?(index: number): void;
}

/** Rows that are drawn only while they are near. Otherwise it keeps their room. The first block never waits. */
const Block = memo(function Block({ children, index, onGapReached }: BlockProps): ReactElement {
  const box = useRef<HTMLDivElement>(null);
  const [{ near, height }, setPlace] = useState({
    near: index === 0,
    height: BLOCK_ROWS * GUESSED_ROW_HEIGHT,
  });
  const missing = children === null;
  useEffect(() => watchNearness(box.current, (near, height) => setPlace({ near, height })), []);
  useEffect(() => {
    if (near && missing) onGapReached?.(index);
  }, [near, missing, index, onGapReached]);
  const drawn = (near || index === 0) && !missing;
  return (
    <div ref={box} className="flex flex-col" style={{ height: drawn ? undefined : height }}>
      {drawn && children}
    </div>
  );
});

/** The first row's slot. Rows that arrive above it take lower ones, so that the others keep theirs. */
function useFirstSlot(keys: string[], place: string): number {
  const [first, setFirst] = useState({ key: keys[0], place, slot: 0 });
  if (first.key === keys[0] && first.place === place) return first.slot;
  const arrived = first.place === place ? keys.indexOf(first.key ?? "") : 0;
  const slot = first.slot - Math.max(arrived, 0);
  setFirst({ key: keys[0], place, slot });
  return slot;
}

export function List<Row>({
  rows,
  renderRow,
  keyOf,
  topKey,
  onScroll,
  paging,
  rowsInView = 7,
  ...props
}: ListProps<Row>): ReactElement {
  const scroller = useRef<HTMLDivElement>(null);
  const scrolled = useRef(false);
  const end = useRef<HTMLDivElement>(null);
  const reachEnd = useEffectEvent(() => paging?.onEndReached());

  useLayoutEffect(() => {
    if (scrolled.current) scroller.current?.scrollTo({ top: 0 });
    scrolled.current = false;
  }, [topKey]);
  useEffect(() => watchNearness(end.current, (near) => near && reachEnd()), [rows]);

  const skipped = paging?.skipped ?? 0;
  const firstSlot = useFirstSlot(rows.map(keyOf), `${topKey} ${skipped}`);
  const drawn = rows.map((row, place) => (
    <Fragment key={firstSlot + skipped + place}>{renderRow(row, place)}</Fragment>
  ));
  const blocks = [];
  for (let index = 0; index < skipped + rows.length;) {
    const block = Math.floor((firstSlot + index) / BLOCK_ROWS);
    const next = index === 0 ? rowsInView : (block + 1) * BLOCK_ROWS - firstSlot;
    blocks.push(
      <Block
        key={index === 0 ? "first" : `${block} ${topKey}`}
        index={index}
        onGapReached={paging?.onGapReached}
      >
        {index < skipped ? null : drawn.slice(index - skipped, next - skipped)}
      </Block>,
    );
    index = next;
  }
  return (
    <div
      ref={scroller}
      className="flex min-h-0 flex-1 flex-col overflow-y-auto overflow-x-hidden [&>*]:shrink-0"
      style={gutters(props.clearsFloatingButton)}
      onScroll={({ currentTarget: { scrollTop, clientHeight } }) => {
        scrolled.current = true;
        if (clientHeight > 0) onScroll?.(scrollTop);
      }}
    >
      {props.header}
      {blocks.length === 0 ? props.empty : blocks}
      <div ref={end} />
      {props.footer}
    </div>
  );
}
