import type { Environment } from '../../../domain/environment';
import { FailureError, getFailure, type Failure } from '../../../domain/failure';
import { findProvider } from '../../../domain/links/providers';
import type { NoteContent } from '../../../domain/note';
import { findText, type XmlElement } from '../../xml/XmlElement';
import type { HttpFetch } from '../HttpFetch';
import { findInvoices } from '../myData/parseDocumentResponse';
import { parseInvoice } from '../myData/parseInvoice';
import { parseResponseRoot } from '../myData/responseRoot';
import type { ProviderClient } from '../ProviderClient';
import { sendRequest } from '../sendRequest';
import { findOnlyNoteUrl } from './findOnlyNoteUrl';
import { getXmlUrl } from './getXmlUrl';

const UNAVAILABLE: Failure = { kind: 'providerUnavailable' };

export class ProviderLinkClient implements ProviderClient {
  private readonly environment: Environment;
  private readonly fetch: HttpFetch;

  constructor({ environment, fetch }: { environment: Environment; fetch: HttpFetch }) {
    this.environment = environment;
    this.fetch = fetch;
  }

  async findNoteUrl(providerUrl: string): Promise<string> {
    const noteUrl =
      (await this.readUrl(getXmlUrl(providerUrl), xml => this.findNoteUrlInXml(xml))) ??
      (await this.readUrl(providerUrl, page => findOnlyNoteUrl(page, this.environment)));
    if (noteUrl === undefined) {
      throw new FailureError(UNAVAILABLE);
    }
    return noteUrl;
  }

  async getNoteContent(providerUrl: string, mark: string): Promise<NoteContent> {
    const content = await this.readUrl(getXmlUrl(providerUrl), xml => {
      const invoice = parseInvoices(xml).find(candidate => findText(candidate, 'mark') === mark);
      return invoice && parseInvoice(invoice);
    });
    if (content === undefined) {
      throw new FailureError(UNAVAILABLE);
    }
    // A provider's content is for display. It must not supply the URL that is posted to AADE.
    return { ...content, qrUrl: undefined };
  }

  private findNoteUrlInXml(xml: string): string | undefined {
    const urls = parseInvoices(xml).flatMap(invoice => findText(invoice, 'qrCodeUrl') ?? []);
    return findOnlyNoteUrl(urls.join('\n'), this.environment);
  }

  /** Resolves to undefined when `url` gives no usable body. Rejects with `offline` or `timeout`. */
  private async readUrl<Result>(
    url: string,
    readBody: (body: string) => Result | undefined,
  ): Promise<Result | undefined> {
    if (!findProvider(url)) {
      return undefined;
    }
    try {
      const headers = { Accept: '*/*' };
      const response = await sendRequest(this.fetch, { url, method: 'GET', headers });
      const isUsable = response.status === 200 && findProvider(response.url) !== undefined;
      return isUsable ? readBody(response.body) : undefined;
    } catch (error) {
      const { kind } = getFailure(error);
      if (kind === 'offline' || kind === 'timeout') {
        throw error;
      }
      return undefined;
    }
  }
}

function parseInvoices(xml: string): XmlElement[] {
  return findInvoices(parseResponseRoot(xml));
}
