import { isOnShow } from '@sevenish/domain/discover';
import { homeGrid } from '@sevenish/domain/geo';
import { CUSTOM_KIND, PLAN_KINDS } from '@sevenish/domain/plans';
import { GENDERS } from '@sevenish/domain/preferences';
import { hasPremium } from '@sevenish/domain/premium';
import * as z from 'zod';

const KINDS = PLAN_KINDS.map(({ id }) => id);
const GENDER_IDS = Object.keys(GENDERS);

/** Where each field starts, in bytes. The id, a UUID, comes first. */
const AT = {
  row: 16,
  column: 18,
  lastActiveAt: 20,
  premiumUntil: 26,
  kinds: 32,
  birthDate: 35,
  gender: 39,
  seeking: 40,
  minAge: 41,
  maxAge: 42,
};
const ENTRY_BYTES = 43;
const TIME_BYTES = 6;
const KINDS_BYTES = 3;

const toBits = (all, chosen) => chosen.reduce((bits, value) => bits | (1 << all.indexOf(value)), 0);
const CUSTOM_BIT = toBits(KINDS, [CUSTOM_KIND]);

const bytesWhere = (fits) => z.instanceof(Buffer).refine(({ length }) => fits(length));
const storedSchema = z.object({
  packed: bytesWhere((length) => length % ENTRY_BYTES === 0),
  changes: z.record(z.string(), bytesWhere((length) => length === ENTRY_BYTES).nullable()),
});

/**
 * One member in the Discover index. A search passes over thousands of these, so they stay bytes,
 * and a field is decoded only when it is asked for.
 */
export class RegionEntry {
  constructor(buffer, start = 0) {
    this.buffer = buffer;
    this.start = start;
  }

  /** Null for a member who does not belong in the index. */
  static of(listing) {
    if (!isOnShow(listing) || listing.plans.length === 0) return null;
    const { row, column } = homeGrid.cellOf(listing);
    const bytes = Buffer.alloc(ENTRY_BYTES);
    bytes.write(listing.id.replaceAll('-', ''), 'hex');
    bytes.writeInt16BE(row, AT.row);
    bytes.writeInt16BE(column, AT.column);
    bytes.writeUIntBE(listing.lastActiveAt, AT.lastActiveAt, TIME_BYTES);
    bytes.writeUIntBE(listing.premiumUntil ?? 0, AT.premiumUntil, TIME_BYTES);
    bytes.writeUIntBE(
      toBits(
        KINDS,
        listing.plans.map(({ kind }) => kind),
      ),
      AT.kinds,
      KINDS_BYTES,
    );
    bytes.write(listing.birthDate.replaceAll('-', ''), AT.birthDate, 'hex');
    bytes[AT.gender] = GENDER_IDS.indexOf(listing.gender) + 1;
    bytes[AT.seeking] = toBits(GENDER_IDS, listing.seeking);
    bytes[AT.minAge] = listing.minAge ?? 0;
    bytes[AT.maxAge] = listing.maxAge ?? 0;
    return new RegionEntry(bytes);
  }

  static pack(entries) {
    return Buffer.concat(entries.map((entry) => entry.bytes));
  }

  static canUnpack(stored) {
    return storedSchema.safeParse(stored).success;
  }

  /** A region's current entries: what is packed, with the changes since. */
  static unpack(stored) {
    return RegionEntry.select(stored, () => true);
  }

  /** The same, keeping only those that are wanted, so that a search holds no others in memory. */
  static select({ packed, changes }, isWanted) {
    const changedPrefixes = new Set(Object.keys(changes).map((id) => parseInt(id.slice(0, 6), 16)));
    const entries = Object.values(changes)
      .filter(Boolean)
      .map((bytes) => new RegionEntry(bytes))
      .filter(isWanted);
    for (let start = 0; start < packed.length; start += ENTRY_BYTES) {
      const entry = new RegionEntry(packed, start);
      if (!isWanted(entry)) continue;
      const isReplaced = changedPrefixes.has(packed.readUIntBE(start, 3)) && entry.id in changes;
      if (!isReplaced) entries.push(entry);
    }
    return entries;
  }

  #number(at, length = 1) {
    return this.buffer.readUIntBE(this.start + at, length);
  }

  #hex(at, length) {
    return this.buffer.toString('hex', this.start + at, this.start + at + length);
  }

  get bytes() {
    return this.buffer.subarray(this.start, this.start + ENTRY_BYTES);
  }
  get id() {
    return this.#hex(0, 16).replace(/(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
  }
  get lot() {
    return this.#number(0);
  }
  get row() {
    return this.buffer.readInt16BE(this.start + AT.row);
  }
  get column() {
    return this.buffer.readInt16BE(this.start + AT.column);
  }
  get cellKey() {
    return this.buffer.readInt32BE(this.start + AT.row);
  }
  get lastActiveAt() {
    return this.#number(AT.lastActiveAt, TIME_BYTES);
  }
  get premiumUntil() {
    return this.#number(AT.premiumUntil, TIME_BYTES);
  }
  get birthDate() {
    const digits = this.#hex(AT.birthDate, 4);
    return `${digits.slice(0, 4)}-${digits.slice(4, 6)}-${digits.slice(6)}`;
  }
  get gender() {
    return GENDER_IDS[this.#number(AT.gender) - 1] ?? null;
  }
  get seeking() {
    const bits = this.#number(AT.seeking);
    return GENDER_IDS.filter((_, place) => bits & (1 << place));
  }
  get minAge() {
    return this.#number(AT.minAge) || null;
  }
  get maxAge() {
    return this.#number(AT.maxAge) || null;
  }

  /** Whether they have an open plan of this kind, or of any kind when it is null. */
  isOpenTo(kind, now) {
    const all = this.#number(AT.kinds, KINDS_BYTES);
    const open = hasPremium(this, now) ? all : all & ~CUSTOM_BIT;
    return (kind ? open & toBits(KINDS, [kind]) : open) !== 0;
  }
}
