export interface HttpRequest {
  method: 'GET' | 'POST';
  headers: Record<string, string>;
  body?: string;
  credentials: 'omit';
  signal: AbortSignal;
}

export interface HttpResponse {
  status: number;
  /** The final URL, after redirects. */
  url: string;
  headers: { get(name: string): string | null };
  text(): Promise<string>;
}

/** The part of `fetch` that the clients use. */
export type HttpFetch = (url: string, request: HttpRequest) => Promise<HttpResponse>;
