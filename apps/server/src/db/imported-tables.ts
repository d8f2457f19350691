import { type Aed, type Instant } from '@cpr-alert/core';

export type ImportKind = 'gazetteer' | 'aeds' | 'faq';

interface ImportedRow {
  importId: number;
  /** The row's rank within its import. */
  seq: number;
}

/** Some gazetteer points, all within `radiusM` of their anchor: the one of them at x, y, z. */
interface Ball {
  tile: number;
  x: number;
  y: number;
  z: number;
  radiusM: number;
}

/** Filled by `cpr-alert import`. A row counts only while a source points at its import, and never changes. */
export interface ImportedTables {
  imports: {
    id: number;
    /** Renewed by every step of a running import. Zero once it is published or given up. */
    leaseUntil: Instant;
  };
  sources: { kind: ImportKind; name: string; importId: number; publishedAt: Instant };

  /** The postcode, street and suffix are in the form in which they are compared. */
  gazetteer: ImportedRow & {
    postcode: string;
    street: string;
    houseNumber: number;
    suffix: string;
    place: string;
    region: string;
    lat: number;
    lng: number;
  };
  /** Neighbouring points of one place. */
  gazetteerPatches: ImportedRow & Ball & { placeKey: string; region: string; points: Buffer };
  /** Each holds the patches with its `tile`. */
  gazetteerTiles: ImportedRow & Ball;
  aeds: ImportedRow &
    Omit<Aed, 'open247'> & {
      /** When a volunteer may be sent to it; see `Schedule`. */
      schedule: string;
    };
  faq: ImportedRow & { question: string; answer: string };
}
