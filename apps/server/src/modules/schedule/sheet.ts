import type { LocalDate } from '@center/core';
import { type Booking, bookingSchema, scheduledClassSchema } from '@center/core/contracts';

import type { FacedClass } from './queries';

const sharedClassSchema = scheduledClassSchema.omit({ my_booking: true });
const NO_BOOKING = 'null';

interface Line {
  order: string;
  /** The class's JSON, cut off where the reader's own booking goes. */
  withFaces: Buffer;
  withoutFaces: Buffer;
}

interface Layout {
  bytes: Buffer;
  /** For each class in order, the offset of its `my_booking` value. */
  slots: Map<string, number>;
}

function upToBooking(session: FacedClass): Buffer {
  return Buffer.from(
    `${JSON.stringify(sharedClassSchema.parse(session)).slice(0, -1)},"my_booking":`,
  );
}

/** A week's `ScheduleWeek` as ready JSON, with a blank for each reader's own bookings. */
export class WeekSheet {
  private readonly lines = new Map<string, Line>();
  private readonly layouts = new Map<boolean, Layout>();

  constructor(private readonly monday: LocalDate) {}

  classIds(): string[] {
    return [...this.lines.keys()];
  }

  put(session: FacedClass): void {
    this.lines.set(session.id, {
      order: `${session.starts_at} ${session.room} ${session.id}`,
      withFaces: upToBooking(session),
      withoutFaces: upToBooking({ ...session, faces: [] }),
    });
    this.layouts.clear();
  }

  remove(classId: string): void {
    this.lines.delete(classId);
    this.layouts.clear();
  }

  print(seesMembers: boolean, mine: readonly Booking[]): Buffer {
    const { bytes, slots } = this.layouts.get(seesMembers) ?? this.layOut(seesMembers);
    const fillings = mine
      .flatMap((booking) => {
        const offset = slots.get(booking.session_id);
        return offset === undefined ? [] : { offset, booking };
      })
      .sort((a, b) => a.offset - b.offset);
    if (fillings.length === 0) return bytes;

    const parts: Buffer[] = [];
    let from = 0;
    for (const { offset, booking } of fillings) {
      parts.push(
        bytes.subarray(from, offset),
        Buffer.from(JSON.stringify(bookingSchema.parse(booking))),
      );
      from = offset + NO_BOOKING.length;
    }
    return Buffer.concat([...parts, bytes.subarray(from)]);
  }

  private layOut(seesMembers: boolean): Layout {
    const parts: Buffer[] = [];
    const slots = new Map<string, number>();
    let length = 0;
    const append = (part: Buffer): void => {
      parts.push(part);
      length += part.length;
    };

    append(
      Buffer.from(`{"week_start":"${this.monday}","can_see_attendees":${seesMembers},"sessions":[`),
    );
    for (const [id, line] of [...this.lines].sort(([, a], [, b]) => (a.order < b.order ? -1 : 1))) {
      append(seesMembers ? line.withFaces : line.withoutFaces);
      slots.set(id, length);
      append(Buffer.from(`${NO_BOOKING}}${slots.size < this.lines.size ? ',' : ''}`));
    }
    const layout = { bytes: Buffer.concat([...parts, Buffer.from(']}')]), slots };
    this.layouts.set(seesMembers, layout);
    return layout;
  }
}
