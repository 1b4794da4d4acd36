// Where a conversation is scrolled to, and which of its messages have been on the screen.
import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef, useState, useSyncExternalStore } from 'react';
import { markRead } from '../api/calls';
import { refresh } from '../api/queryClient';

const ROOM_ABOVE = 80;
const LOOK_EVERY_MS = 250;
// How much of a message must be on the screen, which is its heading and first line.
const SEEN_HEIGHT = 56;

const useInForeground = () =>
  useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());

const measure = (view) =>
  new Promise((resolve) =>
    view.measureInWindow((_x, y, _width, height) => resolve([y, y + height])),
  );

const overlap = ([top, bottom], [otherTop, otherBottom]) =>
  Math.min(bottom, otherBottom) - Math.max(top, otherTop);

/** Gives the props for the screen's scroll view and for each message's bubble. */
export const useReading = ({ data, dataUpdatedAt }) => {
  const isWatched = [useIsFocused(), useInForeground()].every(Boolean);
  const scroller = useRef();
  const [bubbles, placed, marked] = [useRef(new Map()), useRef(new Set()), useRef(new Set())];
  const [moved, setMoved] = useState(false);

  /** Those of `ids` whose bubbles are on the screen. */
  const onScreen = async (ids) => {
    const drawn = ids.filter((id) => bubbles.current.get(id));
    if (!scroller.current || drawn.length === 0) return [];
    const views = [scroller.current, ...drawn.map((id) => bubbles.current.get(id))];
    const [screen, ...places] = await Promise.all(views.map(measure));
    return drawn.filter((_, at) => overlap(screen, places[at]) >= SEEN_HEIGHT);
  };

  const look = useEffectEvent(async () => {
    const isNew = ({ id, received, read_at }) => received && !read_at && !marked.current.has(id);
    const ids = await onScreen(data?.items.filter(isNew).map(({ id }) => id) ?? []);
    if (ids.length === 0) return;
    for (const id of ids) marked.current.add(id);
    // What fails is tried again at the next look.
    markRead(ids).then(
      () => refresh('messages'),
      () => ids.forEach((id) => marked.current.delete(id)),
    );
  });
  useEffect(() => {
    if (!isWatched) return undefined;
    const timer = setTimeout(() => {
      setMoved(false);
      look();
    }, LOOK_EVERY_MS);
    return () => clearTimeout(timer);
  }, [isWatched, moved, dataUpdatedAt]);

  /** The screen opens at the start, and follows a new message only if that arrives in view. */
  const place = async ({ id }, { y }) => {
    if (placed.current.has(id)) return;
    placed.current.add(id);
    if (id === data.startId || (id === data.arrivedId && (await onScreen([id])).length > 0))
      scroller.current?.scrollTo({ y: y - ROOM_ABOVE, animated: false });
    setMoved(true);
  };

  const onMove = () => setMoved(true);
  return {
    scrolling: { ref: scroller, onScroll: onMove, onLayout: onMove, scrollEventThrottle: 100 },
    bubble: (message) => ({
      ref: (view) => void bubbles.current.set(message.id, view),
      onLayout: ({ nativeEvent }) => place(message, nativeEvent.layout),
    }),
  };
};
