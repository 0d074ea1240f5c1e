export interface UrlParts {
  /** In lower case. */
  host: string;
  path: string;
  /** Without the `?` and the fragment. */
  query: string;
}

const HTTPS_URL = /^https:\/\/([a-z0-9.-]+)(\/[^?#]*)?(?:\?([^#]*))?(?:#|$)/i;
const SCHEME_AND_AUTHORITY = /^https?:\/\/[^/?#]*/i;
const PERCENT_ESCAPES = /(?:%[0-9a-f]{2})+/gi;

/** Returns undefined unless `url` is https with a plain ASCII host: no userinfo and no port. */
export function parseHttpsUrl(url: string): UrlParts | undefined {
  const [, host, path = '', query = ''] = HTTPS_URL.exec(url) ?? [];
  return host === undefined ? undefined : { host: host.toLowerCase(), path, query };
}

/** Returns the undecoded value of every parameter called `name`, in any letter case. */
export function getQueryValues(query: string, name: string): string[] {
  const prefix = `${name.toLowerCase()}=`;
  return query
    .split('&')
    .filter(parameter => parameter.toLowerCase().startsWith(prefix))
    .map(parameter => parameter.slice(prefix.length));
}

/** Lower-cases the scheme and the host. The path and the query are case-sensitive. */
export function lowerCaseOrigin(url: string): string {
  return url.replace(SCHEME_AND_AUTHORITY, origin => origin.toLowerCase());
}

/** Percent-decodes `text` once. A `+` and any escapes that are not UTF-8 stay as they are. */
export function decodePercent(text: string): string {
  return text.replace(PERCENT_ESCAPES, escapes => {
    try {
      return decodeURIComponent(escapes);
    } catch {
      return escapes;
    }
  });
}
