import { QueryClient } from '@tanstack/react-query';

/** For each resource, the others whose server data depends on it. */
const DEPENDENT_RESOURCES = {
  user: ['posts', 'comments', 'owners'],
  capabilities: [],
  unreadCounts: [],
  backupContacts: [],
  pets: ['posts', 'scans', 'unreadCounts'],
  tags: [],
  scans: ['tags', 'unreadCounts'],
  chips: [],
  documents: [],
  photos: ['pets'],
  weights: [],
  reminders: [],
  posts: [],
  comments: ['posts'],
  owners: [],
  messages: ['unreadCounts'],
  blocks: ['posts', 'comments', 'owners', 'messages', 'unreadCounts'],
} as const;

export type Resource = keyof typeof DEPENDENT_RESOURCES;

/** The key of server data. Only queries with such a key are stored on the phone. */
export type ResourceKey = readonly [resource: Resource, view?: string, id?: string];

export function isResource(name: unknown): name is Resource {
  return typeof name === 'string' && name in DEPENDENT_RESOURCES;
}

export async function invalidateResources(
  queryClient: QueryClient,
  resources: Resource[],
): Promise<void> {
  const staleResources = new Set<unknown>(
    resources.flatMap((resource) => [resource, ...DEPENDENT_RESOURCES[resource]]),
  );
  const filters = {
    predicate: ({ queryKey }: { queryKey: readonly unknown[] }) => staleResources.has(queryKey[0]),
  };
  // Invalidation alone would join a first fetch that is in flight and may predate the change.
  await queryClient.cancelQueries(filters);
  await queryClient.invalidateQueries(filters);
}
