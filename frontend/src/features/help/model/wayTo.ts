import {
  type RouteName,
  routeTable,
  tabRoutes,
} from '@/shared/navigation/routeTable';

export interface StackEntry {
  name: string;
  params?: { tripId?: string; articleId?: string };
}

/** Close so many screens, then open this one. */
export interface Way {
  close: number;
  open?: StackEntry;
}

function helpScreensOnTop(stack: readonly StackEntry[]): number {
  let count = 0;
  while (stack[stack.length - 1 - count]?.name.startsWith('Help')) count++;
  return count;
}

/** A screen that only help lies over is returned to, so that a form is not opened twice. */
export function wayTo(stack: readonly StackEntry[], target: StackEntry): Way {
  const helpScreens = helpScreensOnTop(stack);
  // Help closes first, so that an unsaved form under it can ask before it is left.
  if (target.name in tabRoutes) return { close: helpScreens, open: target };
  const depth = stack
    .slice(-helpScreens - 1)
    .reverse()
    .findIndex(
      ({ name, params }) =>
        name === target.name && params?.articleId === target.params?.articleId
    );
  return depth >= 0 ? { close: depth } : { close: 0, open: target };
}

/** The way to an article's screen, or to the list to choose from where it needs a record. */
export function wayToScreen(
  stack: readonly StackEntry[],
  screen: RouteName,
  currentTripId: string | undefined
): Way {
  const way = wayTo(stack, { name: screen });
  const needed = routeTable[screen].path.match(/:\w+(?=\/|$)/g)?.join();
  if (!way.open || !needed) return way;
  if (needed !== ':tripId') return wayTo(stack, { name: 'Accommodations' });
  const visited = stack.flatMap(({ params }) => params?.tripId ?? []);
  const tripId = visited[visited.length - 1] ?? currentTripId;
  return wayTo(
    stack,
    tripId ? { name: screen, params: { tripId } } : { name: 'Trips' }
  );
}
