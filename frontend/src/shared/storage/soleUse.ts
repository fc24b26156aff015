/** Whether another window has taken over the storage. A phone has only one. */
export function useIsOpenElsewhere(): boolean {
  return false;
}

export function takeStorageBack(): void {}
