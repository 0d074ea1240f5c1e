import { BusinessError } from './BusinessError';
import { createNote, type NoteOptions } from './createNote';
import { getGreekDay } from './greekDay';
import type { Company, Declaration, SimulatedEvent, SimulatedGroup, SimulatedNote } from './model';
import { getTransition } from './transitions';
import { createGroupUrl, createHexId, decodePercent } from './urls';

const FIRST_NOTE_MARK = 400_001_958_310_427;
const NOTE_MARK_STEP = 7;
const FIRST_EVENT_MARK = 400_001_968_311_902;
const FIRST_SERIAL_NUMBER = 1042;
const GROUP_LIFETIME_MS = 24 * 3_600_000;

/** AADE's database: API users, notes and groups. Identifiers depend only on insertion order. */
export class Registry {
  readonly companiesByUser = new Map<string, Company>();
  /** In ascending MARK order. */
  readonly notesByMark = new Map<string, SimulatedNote>();
  readonly groupsById = new Map<string, SimulatedGroup>();
  private readonly notesByDecodedUrl = new Map<string, SimulatedNote>();
  private eventCount = 0;

  addNote(options: NoteOptions): SimulatedNote {
    const index = this.notesByMark.size;
    const mark = String(FIRST_NOTE_MARK + index * NOTE_MARK_STEP);
    const note = createNote(mark, FIRST_SERIAL_NUMBER + index, options);
    this.notesByMark.set(mark, note);
    this.notesByDecodedUrl.set(decodePercent(note.qrUrl), note);
    this.notesByDecodedUrl.set(decodePercent(note.printedUrl), note);
    return note;
  }

  addGroup(memberUrls: string[], creatorVat: string, isExpired: boolean): SimulatedGroup {
    const groupId = createHexId(this.groupsById.size, 40);
    const createdAt = Date.now() - (isExpired ? 2 * GROUP_LIFETIME_MS : 0);
    const group = {
      groupId,
      qrUrl: createGroupUrl(groupId),
      memberUrls,
      creatorVat,
      createdAt,
      expiresAt: createdAt + GROUP_LIFETIME_MS,
    };
    this.groupsById.set(groupId, group);
    return group;
  }

  /** `decodedUrl` is a note's AADE URL or provider link, percent-decoded once. */
  findNoteByDecodedUrl(decodedUrl: string): SimulatedNote | undefined {
    return this.notesByDecodedUrl.get(decodedUrl);
  }

  getNote(mark: string): SimulatedNote {
    const note = this.notesByMark.get(mark);
    if (!note) {
      throw new BusinessError(104);
    }
    return note;
  }

  recordDeclaration(
    note: SimulatedNote,
    actorVat: string,
    declaration: Declaration,
    at: number = Date.now(),
  ): SimulatedEvent {
    const { eventType, status } = getTransition(note, actorVat, declaration);
    const event: SimulatedEvent = {
      type: eventType,
      mark: this.createEventMark(),
      at,
      actorVat,
      transport: 'transport' in declaration ? declaration.transport : undefined,
      delivery: 'delivery' in declaration ? declaration.delivery : undefined,
      reason: 'reason' in declaration ? declaration.reason : undefined,
    };
    note.events.push(event);
    note.status = status;
    return event;
  }

  cancelNote(note: SimulatedNote): void {
    if (note.status !== 'Registered') {
      throw new BusinessError(801, { status: note.status });
    }
    note.status = 'Cancelled';
    note.cancellation = { mark: this.createEventMark(), date: getGreekDay(Date.now()) };
  }

  createEventMark(): string {
    return String(FIRST_EVENT_MARK + this.eventCount++);
  }
}
