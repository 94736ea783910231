import type { Network } from '../../src/services/network'

// A route is a method and the start of a path, such as `PUT /photos`.

type NetworkOwner = { network: Network }
type Responder = (
  forward: () => Promise<Response>,
  init: RequestInit,
) => Promise<Response> | Response

/** `respond` can forward a request to the server. Returns a function that ends the interception. */
export function interceptRoute({ network }: NetworkOwner, route: string, respond: Responder) {
  const originalFetch = network.fetch
  let isActive = true
  network.fetch = async (url, init) => {
    const forward = () => originalFetch(url, init)
    return isActive && formatRoute(url, init).startsWith(route) ? respond(forward, init) : forward()
  }
  return () => {
    isActive = false
  }
}

export function interceptNextRequest(owner: NetworkOwner, route: string, respond: Responder) {
  const endInterception = interceptRoute(owner, route, (forward, init) => {
    endInterception()
    return respond(forward, init)
  })
}

export function makeRouteUnreachable(owner: NetworkOwner, route: string) {
  return interceptRoute(owner, route, () => Promise.reject(new TypeError('connection refused')))
}

/** The returned array grows with each later request on `route`. */
export function recordRequests({ network }: NetworkOwner, route = '') {
  const requests: { route: string; query: Record<string, string>; body: any }[] = []
  const originalFetch = network.fetch
  network.fetch = (url, init) => {
    if (formatRoute(url, init).startsWith(route)) {
      requests.push({
        route: formatRoute(url, init),
        query: Object.fromEntries(new URL(url).searchParams),
        body: typeof init.body === 'string' ? JSON.parse(init.body) : init.body,
      })
    }
    return originalFetch(url, init)
  }
  return requests
}

export function failNextRequest(owner: NetworkOwner, route: string, status: number, body = {}) {
  interceptNextRequest(owner, route, () => Response.json(body, { status }))
}

export function dropNextRequest(owner: NetworkOwner, route: string) {
  interceptNextRequest(owner, route, () => Promise.reject(new TypeError('connection refused')))
}

export function dropNextResponse(owner: NetworkOwner, route: string) {
  interceptNextRequest(owner, route, async (forward) => {
    await forward()
    throw new TypeError('connection reset')
  })
}

/** The server receives the request only after `release`. */
export function delayNextRequest(owner: NetworkOwner, route: string) {
  const barrier = createBarrier()
  interceptNextRequest(owner, route, (forward) => barrier.wait().then(forward))
  return barrier
}

/** The server handles the request at once. The phone receives the response after `release`. */
export function delayNextResponse(owner: NetworkOwner, route: string) {
  const barrier = createBarrier()
  interceptNextRequest(owner, route, (forward) => forward().finally(barrier.wait))
  return barrier
}

/** `reached` resolves when `wait` is called, and `wait` resolves after `release`. */
export function createBarrier() {
  const reachedSignal = Promise.withResolvers<void>()
  const releaseSignal = Promise.withResolvers<void>()
  return {
    reached: reachedSignal.promise,
    release: () => releaseSignal.resolve(),
    wait() {
      reachedSignal.resolve()
      return releaseSignal.promise
    },
  }
}

/** Stays pending until the request is aborted, as `fetch` does on a stalled connection. */
export function waitForAbort({ signal }: RequestInit) {
  return new Promise<never>((_resolve, reject) => {
    signal?.addEventListener('abort', () => reject(signal.reason))
  })
}

function formatRoute(url: string, { method }: RequestInit) {
  return `${method} ${new URL(url).pathname}`
}
