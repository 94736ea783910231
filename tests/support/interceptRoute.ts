import type { TestServices } from './testServices'

/**
 * Answers this phone's requests for `pathname` with `respond`, which can forward them to the
 * server. Returns a function that ends the interception.
 */
export function interceptRoute(
  { network }: TestServices,
  pathname: string,
  respond: (forward: () => Promise<Response>) => Promise<Response>,
) {
  const originalFetch = network.fetch
  network.fetch = (url, init) => {
    const forward = () => originalFetch(url, init)
    return new URL(url).pathname === pathname ? respond(forward) : forward()
  }
  return () => {
    network.fetch = originalFetch
  }
}

export function makeRouteUnreachable(services: TestServices, pathname: string) {
  return interceptRoute(services, pathname, () =>
    Promise.reject(new TypeError(`no response from ${pathname}`)),
  )
}
