import assert from 'node:assert/strict';
import { join } from 'node:path';
import { describe, it } from 'node:test';

import { createLocalBackend } from '../../dev/backend/localBackend.js';
import { directory, ports } from '../support/environment.js';
import { isIndexed, onUnindexedQuery } from '../support/indexes.js';

const clauses = (text) => (text ? text.split(', ').map((clause) => clause.split(' ')) : []);
const answers = (collection, where, orderBy) =>
  isIndexed({ collection, where: clauses(where), orderBy: clauses(orderBy) });

describe('the check of queries against firestore.indexes.json', () => {
  it('passes one field, or plain equalities, with no index of their own', () => {
    assert.ok(answers('listings'));
    assert.ok(answers('chores', 'dueAt >, dueAt <='));
    assert.ok(answers('conversations/a_b/messages', 'sentAt <', 'sentAt desc'));
    assert.ok(answers('messages', 'senderId ==, readAt =='));
  });

  it('refuses a field that is exempt from indexing', () => {
    assert.ok(!answers('messages', 'body =='));
    assert.ok(!answers('listings', '', 'lastActiveAt desc'));
    assert.ok(!answers('conversations', 'lastMessage.senderId =='));
  });

  it('wants a composite index with the same fields, modes and directions', () => {
    assert.ok(answers('invitations', 'isOpen ==, visibleTo array-contains', 'updatedAt desc'));
    assert.ok(!answers('invitations', 'isOpen ==, visibleTo array-contains', 'updatedAt asc'));
    assert.ok(!answers('invitations', 'isOpen ==, visibleTo ==', 'updatedAt desc'));
    assert.ok(!answers('invitations', 'isOpen ==', 'updatedAt desc'));
    assert.ok(!answers('chores', 'isOpen ==, visibleTo array-contains', 'updatedAt desc'));
  });

  it('treats a range as a sort', () => {
    assert.ok(answers('users', 'isPremium ==, premiumUntil <='));
    assert.ok(!answers('users', 'isPremium >, premiumUntil =='));
  });

  it('sees the queries and counts that a client really sends', async () => {
    const projectId = 'demo-indexes';
    const { firestore } = createLocalBackend({
      ports,
      projectId,
      directory: join(directory, projectId),
    });
    const reported = [];
    onUnindexedQuery(firestore, (query) => reported.push(query));

    const chores = firestore.collection('chores').where('kind', '==', null);
    await chores.get();
    await chores.orderBy('dueAt', 'desc').get();
    await chores.orderBy('dueAt').count().get();
    assert.deepEqual(reported, [
      { collection: 'chores', where: [['kind', '==']], orderBy: [['dueAt', 'desc']] },
      { collection: 'chores', where: [['kind', '==']], orderBy: [['dueAt', 'asc']] },
    ]);
  });
});
