import type {Query, QueryDocumentSnapshot} from 'firebase-admin/firestore';
import {finished} from 'node:stream/promises';

/** Like `readDocuments`, but drops each snapshot at once. A snapshot is several times the size of its document. */
export async function streamDocuments<TDocument>(
  query: Query<TDocument>,
): Promise<TDocument[]> {
  const documents: TDocument[] = [];
  const stream = query.stream();
  stream.on('data', (snapshot: QueryDocumentSnapshot<TDocument>) =>
    documents.push(snapshot.data()),
  );
  await finished(stream);
  return documents;
}
