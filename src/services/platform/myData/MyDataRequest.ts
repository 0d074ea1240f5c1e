/** One call of the API, without its base URL and credentials. With a `body` it is a POST. */
export interface MyDataRequest {
  /** The path with its query string. */
  path: string;
  body?: string;
}
