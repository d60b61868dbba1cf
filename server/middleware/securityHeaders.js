// Sets the security headers of every response, the socket server's included.
import helmet from 'helmet';

// The API serves no pages. This policy stops a browser from running anything in a response, an uploaded file included.
const setHelmetHeaders = helmet({
  contentSecurityPolicy: {
    useDefaults: false,
    directives: { defaultSrc: ["'none'"], frameAncestors: ["'none'"], sandbox: [] },
  },
});

export function setSecurityHeaders(request, response, next) {
  response.setHeader('Cache-Control', 'no-store');
  setHelmetHeaders(request, response, next);
}
