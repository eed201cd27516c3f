import { randomUUID } from 'node:crypto';

import {
  DOOR_REPEAT_MS,
  type DoorCode,
  doorSignature,
  isWindowAccepted,
  parseDoorCode,
  toMillis,
} from '@center/core';
import type { DenialReason, DoorAnswer } from '@center/core/contracts';

import type { Context } from '../../context';
import { doors } from '../../db/schema';
import { Refusal } from '../../refusal';
import { batched } from '../../utils/batched';
import { isSameSecret } from '../../utils/hashes';
import { doorWithKey } from './doors';
import type { Entry, EntryRecorder } from './entries';
import { admission, type Visitor, type VisitorLookup } from './visitors';

interface Scan {
  doorId: string;
  doorKey: string;
  payload: string;
}

interface Verdict {
  answer: DoorAnswer;
  entry?: Entry;
}

/** A denial that proves no identity names nobody, and is logged against nobody. */
function unproven(reason: DenialReason): Verdict {
  return { answer: { result: 'denied', reason, repeat: false, member: null } };
}

/** Judges a code whose signature is the visitor's own. */
function judge(visitor: Visitor, { window }: DoorCode, doorId: string, now: number): Verdict {
  const verdict = (reason: DenialReason | null, pass_id: string | null = null): Verdict => {
    const result = reason ? 'denied' : 'granted';
    return {
      answer: { result, reason, repeat: false, member: visitor },
      entry: {
        id: randomUUID(),
        profile_id: visitor.id,
        door_id: doorId,
        code_window: window,
        result,
        reason,
        pass_id,
      },
    };
  };

  if (!isWindowAccepted(window, now)) return verdict('expired');
  const grant = visitor.grants.find(
    (used) => used.door_id === doorId && used.code_window === window,
  );
  if (grant && now - toMillis(grant.at) > DOOR_REPEAT_MS) return verdict('code_used');
  if (grant) return { answer: { result: 'granted', reason: null, repeat: true, member: visitor } };
  const admitted = admission(visitor, now);
  return admitted ? verdict(null, admitted.pass_id) : verdict('no_entitlement');
}

export function createVerifier(
  ctx: Context,
  lookUp: VisitorLookup,
  record: EntryRecorder,
): (scan: Scan) => Promise<DoorAnswer> {
  const allDoors = ctx.doorDb.select().from(doors).prepare('doors');

  function isSignedBy(visitor: Visitor, { profileId, window, signature }: DoorCode): boolean {
    return isSameSecret(
      signature,
      doorSignature(profileId, window, ctx.secrets.doorSecret(visitor)),
    );
  }

  return batched<Scan, DoorAnswer>(async (scans) => {
    const now = ctx.clock.now();
    const codes = scans.map(({ payload }) => parseDoorCode(payload));
    const [known, visitors] = await Promise.all([
      allDoors.execute(),
      lookUp(
        codes.flatMap((code) => code?.profileId ?? []),
        now,
      ),
    ]);

    const verdicts = scans.map(({ doorId, doorKey }, index) => {
      if (doorWithKey(known, doorKey)?.id !== doorId) return new Refusal('invalid_door_key');
      const code = codes[index];
      if (!code) return unproven('malformed');
      const visitor = visitors.get(code.profileId);
      return visitor && isSignedBy(visitor, code)
        ? judge(visitor, code, doorId, now)
        : unproven('bad_signature');
    });

    const entries = verdicts.flatMap((verdict) =>
      verdict instanceof Refusal ? [] : (verdict.entry ?? []),
    );
    const recorded = entries.length > 0 ? await record(entries, now) : undefined;
    return verdicts.map((verdict) => {
      if (verdict instanceof Refusal) return verdict;
      // Of simultaneous scans of one code, in any process, the database records one.
      const lostRace = verdict.entry && !recorded?.has(verdict.entry.id);
      return lostRace ? { ...verdict.answer, repeat: true } : verdict.answer;
    });
  });
}
