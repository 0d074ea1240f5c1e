import { isTransportAction, type Movement, type Package } from './movement';
import type { StoredNote } from './storedNote';

/** The event that put the goods on their current vehicle. `movements` is newest first. */
export function findLatestTransport(movements: Movement[]): Movement | undefined {
  return movements.find(movement => isTransportAction(movement.type));
}

/** The packages last declared for transport, else those on the document. */
export function getDeclaredPackages(note: StoredNote, before?: Movement): Package[] {
  const movements = note.state?.movements ?? [];
  const earlierMovements = movements.slice(before ? movements.indexOf(before) + 1 : 0);
  const transport = earlierMovements.find(
    movement => isTransportAction(movement.type) && movement.packages.length > 0,
  );
  return sumPackages(transport?.packages ?? note.content?.packages ?? []);
}

/** The declared count of the same kind of package, or undefined when none was declared. */
export function findDeclaredCount(
  declaredPackages: Package[],
  item: Omit<Package, 'count'>,
): number | undefined {
  return declaredPackages.find(declared => getPackageKey(declared) === getPackageKey(item))?.count;
}

function getPackageKey({ kind, title }: Omit<Package, 'count'>): string {
  return kind === 'other' ? `other:${title ?? ''}` : kind;
}

/** A document can list one kind of package several times. */
function sumPackages(packages: Package[]): Package[] {
  const totals = new Map<string, Package>();
  for (const item of packages) {
    const key = getPackageKey(item);
    totals.set(key, { ...item, count: item.count + (totals.get(key)?.count ?? 0) });
  }
  return [...totals.values()];
}
