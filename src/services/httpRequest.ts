export const REQUEST_TIMEOUT_MS = 10_000;

export interface HttpResponse {
  status: number;
  body: string;
}

/** Rejects when the whole response, body included, has not arrived within the timeout. */
export async function sendRequest(url: string, init: RequestInit = {}): Promise<HttpResponse> {
  // React Native has no AbortSignal.timeout.
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  try {
    const response = await fetch(url, { ...init, credentials: 'omit', signal: controller.signal });
    return { status: response.status, body: await response.text() };
  } finally {
    clearTimeout(timer);
  }
}

export function assertSuccess({ status }: HttpResponse): void {
  if (status < 200 || status > 299) throw new Error(`Expected HTTP status 2xx, received ${status}`);
}
