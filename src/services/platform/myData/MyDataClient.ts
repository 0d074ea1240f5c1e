import type { NoteDirection } from '../../../domain/account';
import type { DeclarationRequest } from '../../../domain/declarationRequest';
import type { Environment } from '../../../domain/environment';
import { FailureError, getFailure } from '../../../domain/failure';
import { AADE_BASE_URLS, findAadeEnvironment } from '../../../domain/links/aadeLinks';
import type { NoteContent, NoteReference, NoteState } from '../../../domain/note';
import type { HttpFetch } from '../HttpFetch';
import type { Credentials, NoteListPage, NoteListQuery, PlatformClient } from '../PlatformClient';
import { sendRequest, type OutgoingRequest, type ReceivedResponse } from '../sendRequest';
import { buildDeclarationRequest } from './buildDeclarationRequest';
import { DocumentRateLimiter } from './DocumentRateLimiter';
import type { MyDataRequest } from './MyDataRequest';
import { parseDeclarationResponse } from './parseDeclarationResponse';
import { parseGroupResponse } from './parseGroupResponse';
import {
  buildContentRequest,
  buildGroupRequest,
  buildListRequest,
  buildStatusRequest,
  buildVerifyRequest,
  createListFilter,
  type ListFilter,
} from './readRequests';
import { checkVerification, readDocumentPage, readNoteState, readRoot } from './readResponses';
import { sanitizeFailure } from './sanitizeFailure';
import { createInvalidResponseError } from './values';

type ResponseReader<Result> = (response: ReceivedResponse) => Result;

/** AADE's myDATA API, version 2.0.2. */
export class MyDataClient implements PlatformClient {
  readonly environment: Environment;
  private readonly fetch: HttpFetch;
  private readonly rateLimiter = new DocumentRateLimiter();

  constructor({ environment, fetch }: { environment: Environment; fetch: HttpFetch }) {
    this.environment = environment;
    this.fetch = fetch;
  }

  async verifyAccount(credentials: Credentials): Promise<void> {
    const request = buildVerifyRequest(credentials.vat, Date.now());
    return this.callDocumentApi(credentials, request, response =>
      checkVerification(response, credentials.vat),
    );
  }

  async getNote(credentials: Credentials, reference: NoteReference): Promise<NoteState> {
    return this.callApi(credentials, buildStatusRequest(reference), response =>
      readNoteState(response, reference),
    );
  }

  async getNoteContent(
    credentials: Credentials,
    mark: string,
    direction: NoteDirection,
  ): Promise<NoteContent | undefined> {
    const request = buildContentRequest(mark, direction);
    const { notes } = await this.callDocumentApi(credentials, request, readDocumentPage);
    return notes.find(note => note.content.mark === mark)?.content;
  }

  async listNotes(credentials: Credentials, query: NoteListQuery): Promise<NoteListPage> {
    // A page token is the filter as JSON, so a list that is paged across midnight keeps its dates.
    const filter: ListFilter = query.pageToken
      ? JSON.parse(query.pageToken)
      : createListFilter(query.dayCount, Date.now());
    const request = buildListRequest(query.direction, filter);
    const page = await this.callDocumentApi(credentials, request, readDocumentPage);
    const { notes, cancelledMarks, continuationToken } = page;
    const nextPageToken = continuationToken && JSON.stringify({ ...filter, ...continuationToken });
    return { notes, cancelledMarks, nextPageToken };
  }

  getDocumentRetryAt(apiUser: string): number | undefined {
    return this.rateLimiter.getRetryAt(apiUser);
  }

  async getGroup(credentials: Credentials, groupId: string): Promise<string[]> {
    return this.callApi(credentials, buildGroupRequest(groupId), response =>
      parseGroupResponse(readRoot(response)),
    );
  }

  async declareMovement(
    credentials: Credentials,
    reference: NoteReference,
    request: DeclarationRequest,
  ): Promise<{ eventMark?: string }> {
    return this.callApi(credentials, buildDeclarationRequest(reference, request), response =>
      parseDeclarationResponse(readRoot(response)),
    );
  }

  private async callDocumentApi<Result>(
    credentials: Credentials,
    request: MyDataRequest,
    readResponse: ResponseReader<Result>,
  ): Promise<Result> {
    const { apiUser } = credentials;
    const retryAt = this.rateLimiter.getRetryAt(apiUser);
    if (retryAt !== undefined) {
      throw new FailureError({ kind: 'rateLimited', retryAt });
    }
    this.rateLimiter.recordCall(apiUser);
    try {
      return await this.callApi(credentials, request, readResponse);
    } catch (error) {
      const failure = getFailure(error);
      if (failure.kind === 'rateLimited') {
        this.rateLimiter.recordRetryAt(apiUser, failure.retryAt);
      }
      throw error;
    }
  }

  private async callApi<Result>(
    credentials: Credentials,
    request: MyDataRequest,
    readResponse: ResponseReader<Result>,
  ): Promise<Result> {
    try {
      const response = await sendRequest(this.fetch, this.buildHttpRequest(credentials, request));
      // fetch follows redirects. What another host answers says nothing about the request.
      if (findAadeEnvironment(response.url) !== this.environment) {
        throw createInvalidResponseError("The final URL of the response is not on AADE's host");
      }
      return readResponse(response);
    } catch (error) {
      throw new FailureError(sanitizeFailure(getFailure(error), credentials.apiKey));
    }
  }

  private buildHttpRequest(credentials: Credentials, request: MyDataRequest): OutgoingRequest {
    const url = AADE_BASE_URLS[this.environment] + request.path;
    const headers = {
      'aade-user-id': credentials.apiUser,
      'ocp-apim-subscription-key': credentials.apiKey,
      Accept: '*/*',
    };
    if (request.body === undefined) {
      return { url, method: 'GET', headers };
    }
    const postHeaders = { ...headers, 'Content-Type': 'text/xml; charset=utf-8' };
    return { url, method: 'POST', headers: postHeaders, body: request.body };
  }
}
