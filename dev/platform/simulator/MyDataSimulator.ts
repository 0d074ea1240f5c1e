import type { HttpFetch } from '../../../src/services/platform/HttpFetch';
import { classifyRequest, type Call, type SimulatedRequest } from './classifyRequest';
import type { NoteOptions } from './createNote';
import { DocumentRateLimit } from './DocumentRateLimit';
import { handleRequest } from './endpoints/handleRequest';
import type { ServerState } from './endpoints/ServerState';
import { FaultList, type Fault, type FaultScope } from './faults';
import { findRequestedMark } from './findRequestedMark';
import {
  TRANSPORT_TYPE,
  type Company,
  type Declaration,
  type OutcomeDetails,
  type Party,
  type SimulatedEvent,
  type SimulatedGroup,
  type SimulatedNote,
  type TransportDetails,
} from './model';
import { Registry } from './Registry';
import { DEFAULT_SETTINGS, type SimulatorSettings } from './settings';
import { transmitRequest } from './transmitRequest';
import { createHexId } from './urls';

export interface LoggedRequest extends SimulatedRequest {
  /** MARK of the note that the request addresses. */
  noteMark?: string;
  fault?: Fault;
}

type NoteId = Pick<SimulatedNote, 'mark'>;
type Actor = Pick<Party, 'vat'>;

interface EventTime {
  /** Epoch milliseconds. Defaults to now. */
  at?: number;
}

/**
 * AADE's myDATA service and the providers' sites, in memory, behind `fetch`.
 * The declaration methods act as another phone would: they follow AADE's rules and throw its
 * BusinessError, but make no request, so faults, latency and the log do not apply.
 */
export class MyDataSimulator {
  readonly settings: SimulatorSettings;
  private readonly state: ServerState;
  private readonly faults = new FaultList();
  private requestLog: LoggedRequest[] = [];

  constructor(settings: Partial<SimulatorSettings> = {}) {
    this.settings = { ...DEFAULT_SETTINGS, ...settings };
    this.state = {
      registry: new Registry(),
      settings: this.settings,
      documentRateLimit: new DocumentRateLimit(),
    };
  }

  readonly fetch: HttpFetch = async (url, httpRequest) => {
    const request = classifyRequest(url, httpRequest);
    const noteMark = findRequestedMark(this.state.registry, request);
    const fault = this.faults.takeFault(request.call, noteMark);
    this.requestLog.push({ ...request, noteMark, fault });
    this.requestLog.splice(0, this.requestLog.length - this.settings.requestLogLimit);

    const { status, headers, body } = await transmitRequest({
      latencyMs: this.settings.latencyMs,
      fault,
      signal: httpRequest.signal,
      processRequest: () => handleRequest(this.state, request),
    });
    return {
      status,
      url,
      headers: { get: name => headers[name.toLowerCase()] ?? null },
      text: async () => body,
    };
  };

  /** Adding a company again with the same `apiUser` replaces its key. */
  addCompany(options: Party & Partial<Company>): Company {
    const company = {
      apiUser: `user-${options.vat}`,
      apiKey: createHexId(Number(options.vat), 32).toLowerCase(),
      ...options,
    };
    this.state.registry.companiesByUser.set(company.apiUser, company);
    return company;
  }

  addNote(options: NoteOptions = {}): SimulatedNote {
    return this.state.registry.addNote(options);
  }

  /** The group lists each note's AADE URL. A note may appear more than once. */
  addGroup(notes: NoteId[], { isExpired = false } = {}): SimulatedGroup {
    const members = notes.map(note => this.getNote(note));
    const memberUrls = members.map(note => note.qrUrl);
    return this.state.registry.addGroup(memberUrls, members[0]?.issuer.vat ?? '', isExpired);
  }

  getNote({ mark }: NoteId): SimulatedNote {
    return this.state.registry.getNote(mark);
  }

  /** A start, a transfer or a return leg, according to the note's status. */
  registerTransfer(
    note: NoteId,
    actor: Actor,
    { at, ...details }: Partial<TransportDetails> & EventTime = {},
  ): SimulatedEvent {
    const transport = {
      vehicleNumber: 'HKP4821',
      transportType: TRANSPORT_TYPE.privateTruck,
      carrierVat: actor.vat,
      packages: [],
      ...details,
    };
    return this.recordDeclaration(note, actor, { method: 'RegisterTransfer', transport }, at);
  }

  /** A carrier's delivery or a recipient's receipt. `outcome` defaults to FULL. */
  confirmOutcome(
    note: NoteId,
    actor: Actor,
    { at, ...details }: Partial<OutcomeDetails> & EventTime = {},
  ): SimulatedEvent {
    const delivery: OutcomeDetails = {
      outcome: 'FULL',
      isWithoutRecipient: false,
      packages: [],
      ...details,
    };
    return this.recordDeclaration(note, actor, { method: 'ConfirmDeliveryOutcome', delivery }, at);
  }

  rejectNote(
    note: NoteId,
    actor: Actor,
    { at, reason }: { reason?: string } & EventTime = {},
  ): SimulatedEvent {
    return this.recordDeclaration(note, actor, { method: 'RejectDeliveryNote', reason }, at);
  }

  confirmReturn(note: NoteId, actor: Actor, { at }: EventTime = {}): SimulatedEvent {
    return this.recordDeclaration(note, actor, { method: 'ConfirmDeliveryReturn' }, at);
  }

  /** The issuer's ERP cancels a note that has not started. */
  cancelNote(note: NoteId): void {
    this.state.registry.cancelNote(this.getNote(note));
  }

  /** Records an event and a status that are not in AADE's published lists. */
  recordUnlistedEvent(note: NoteId, actor: Actor, { at = Date.now() }: EventTime = {}): void {
    const storedNote = this.getNote(note);
    const mark = this.state.registry.createEventMark();
    storedNote.events.push({ type: 'RoadsideInspection', mark, at, actorVat: actor.vat });
    storedNote.status = 'UnderInspection';
  }

  /** The company's ERP exhausts the key's document calls for the next 300 s. */
  exhaustDocumentLimit({ apiUser }: Pick<Company, 'apiUser'>): void {
    this.state.documentRateLimit.exhaustCalls(apiUser);
  }

  resetDocumentLimits(): void {
    this.state.documentRateLimit.resetCalls();
  }

  /** Returns a function that removes the fault. */
  addFault(fault: Fault, scope: FaultScope = {}): () => void {
    return this.faults.addFault(fault, scope);
  }

  hasFaults(): boolean {
    return this.faults.size > 0;
  }

  clearFaults(): void {
    this.faults.clearFaults();
  }

  /** Every `fetch` call, oldest first, including those that a fault kept from the server. */
  getRequests(call?: Call): LoggedRequest[] {
    return this.requestLog.filter(request => !call || request.call === call);
  }

  clearRequests(): void {
    this.requestLog = [];
  }

  private recordDeclaration(
    note: NoteId,
    actor: Actor,
    declaration: Declaration,
    at: number | undefined,
  ): SimulatedEvent {
    return this.state.registry.recordDeclaration(this.getNote(note), actor.vat, declaration, at);
  }
}
