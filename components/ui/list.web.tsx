import {
  Fragment,
  useDeferredValue,
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from "react";
import { gutters, type ListProps } from "./list-props";

// In a browser FlashList leaves its recycled rows out of order, which misleads a screen reader, and
// FlatList loses its place while another screen covers it. Here rows are keyed by place, in blocks.

const BLOCK_ROWS = 5;
const GUESSED_ROW_HEIGHT = 72;

/** Reports when a child of the list comes within a screen's height of the view, or leaves it. */
function watchNearness(
  child: HTMLElement | null,
  report: (near: boolean, height: number) => void,
): () => void {
  const observer = new IntersectionObserver(
    (changes) => {
      for (const { isIntersecting, boundingClientRect: box } of changes) {
        // A covered screen has no size at all.
        if (box.width > 0) report(isIntersecting, box.height);
      }
    },
    { root: child?.parentElement, rootMargin: "100% 0px" },
  );
  if (child) observer.observe(child);
  return () => observer.disconnect();
}

/** Rows that are drawn after the first screenful, and only while they are near. Otherwise it keeps their room. */
function Block({ children }: { children: ReactNode[] }): ReactElement {
  const box = useRef<HTMLDivElement>(null);
  const [room, setRoom] = useState<number | null>(children.length * GUESSED_ROW_HEIGHT);
  const rows = useDeferredValue(children);
  useEffect(() => watchNearness(box.current, (near, height) => setRoom(near ? null : height)), []);
  return (
    <div ref={box} className="flex flex-col" style={{ height: room ?? undefined }}>
      {room === null && rows}
    </div>
  );
}

export function List<Row>({
  rows,
  renderRow,
  topKey,
  onScroll,
  rowsInView = 7,
  ...props
}: ListProps<Row>): ReactElement {
  const scroller = useRef<HTMLDivElement>(null);
  const scrolled = useRef(false);
  const end = useRef<HTMLDivElement>(null);
  const reachEnd = useEffectEvent(() => props.onEndReached?.());

  useLayoutEffect(() => {
    if (scrolled.current) scroller.current?.scrollTo({ top: 0 });
    scrolled.current = false;
  }, [topKey]);
  useEffect(() => watchNearness(end.current, (near) => near && reachEnd()), [rows]);

  const drawn = rows.map((row, place) => <Fragment key={place}>{renderRow(row, place)}</Fragment>);
  const blocks = [];
  for (let first = rowsInView; first < rows.length; first += BLOCK_ROWS) {
    blocks.push(<Block key={`${first} ${topKey}`}>{drawn.slice(first, first + BLOCK_ROWS)}</Block>);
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
      {rows.length === 0 ? props.empty : drawn.slice(0, rowsInView)}
      {blocks}
      <div ref={end} />
      {props.footer}
    </div>
  );
}
