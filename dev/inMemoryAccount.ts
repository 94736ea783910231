import { sortBy } from 'es-toolkit'

import type { components } from '../src/api/schema.generated'
import type { SyncRecord } from '../src/api/types'
import type { SocketHandlers } from '../src/services/network'
import type { Timestamp } from '../src/time/localDate'

type Schemas = components['schemas']

const PAGE_SIZE = 2000

export interface ServerAccount {
  id: string
  name: string
  isDeleted: boolean
  version: number
  syncEpoch: string
  premiumExpiresAt: Timestamp | null
  rowsByKey: Map<string, { version: number; record: SyncRecord }>
  sockets: Set<SocketHandlers>
}

export function createServerAccount(name: string): ServerAccount {
  return {
    id: crypto.randomUUID(),
    name,
    isDeleted: false,
    version: 0,
    syncEpoch: crypto.randomUUID(),
    premiumExpiresAt: null,
    rowsByKey: new Map(),
    sockets: new Set(),
  }
}

export function pushRecords(
  account: ServerAccount,
  { records }: Schemas['PushRequest'],
): Schemas['PushResponse'] {
  for (const record of records) {
    const key = `${record.type}/${record.id}`
    account.version += 1
    if (record.updatedAt > (account.rowsByKey.get(key)?.record.updatedAt ?? -1)) {
      account.rowsByKey.set(key, { version: account.version, record })
    }
  }
  account.sockets.forEach((socket) => socket.onMessage('{"type":"changed"}'))
  return { rejectedRecords: [] }
}

export function pullRecords(account: ServerAccount, since: number): Schemas['PullResponse'] {
  const rows = sortBy(
    [...account.rowsByKey.values()].filter(({ version }) => version > since),
    ['version'],
  )
  const page = rows.slice(0, PAGE_SIZE)
  return {
    records: page.map(({ record }) => record),
    cursor: page.at(-1)?.version ?? since,
    hasMore: rows.length > PAGE_SIZE,
    syncEpoch: account.syncEpoch,
    premiumExpiresAt: account.premiumExpiresAt,
  }
}

export function grantPremium(
  account: ServerAccount,
  now: Timestamp,
): { premiumExpiresAt: Timestamp } {
  account.syncEpoch = crypto.randomUUID()
  account.premiumExpiresAt = now + 365 * 86_400_000
  return { premiumExpiresAt: account.premiumExpiresAt }
}
