interface RecordLocation {
  recordId: string;
  parentId?: string;
}

/** Directories nest as records do, so deleting a pet's or a user's directory deletes all beneath it. */
export function getRecordDirectory(userId: string, { parentId, recordId }: RecordLocation): string {
  return [userId, parentId, recordId].filter(Boolean).join('/');
}

export function getContentPath(userId: string, location: RecordLocation): string {
  return `${getRecordDirectory(userId, location)}/content`;
}

export function getThumbnailPath(userId: string, location: RecordLocation): string {
  return `${getRecordDirectory(userId, location)}/thumbnail`;
}

/** Holds the one file that was last handed to another app. */
export function getShareDirectory(userId: string): string {
  return `${userId}/share`;
}
