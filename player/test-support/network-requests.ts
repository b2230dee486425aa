import { getOrigin, startHttpServer } from '@deckroam/dev/http-server';
import { onTestFinished } from 'vitest';

const insertHtml = (html: string) => `document.body.insertAdjacentHTML('beforeend', \`${html}\`)`;
const appendElement = (tag: string, properties: string) =>
  `document.head.append(Object.assign(document.createElement('${tag}'), ${properties}))`;

/** Code that requests `url`. */
export const REQUESTS = {
  fetch: 'fetch(url)',
  XMLHttpRequest: `const request = new XMLHttpRequest(); request.open('GET', url); request.send()`,
  beacon: `navigator.sendBeacon(url, 'data')`,
  WebSocket: `new WebSocket(url.replace('http', 'ws'))`,
  worker: `new Worker(URL.createObjectURL(new Blob(['fetch("' + url + '")'])))`,
  image: 'new Image().src = url',
  script: appendElement('script', '{ src: url }'),
  stylesheet: appendElement('link', `{ rel: 'stylesheet', href: url }`),
  font: `new FontFace('Remote', 'url(' + url + ')').load()`,
  media: 'new Audio(url).load()',
  'nested frame': insertHtml('<iframe src="${url}"></iframe>'),
  form: `${insertHtml('<form method="post" action="${url}"></form>')}; document.forms[0].submit()`,
  link: `${insertHtml('<a href="${url}"></a>')}; document.links[0].click()`,
  'meta refresh': appendElement('meta', `{ httpEquiv: 'refresh', content: '0;url=' + url }`),
  'frame navigation': 'location.href = url',
  'top navigation': 'top.location.href = url',
  popup: 'window.open(url)',
};

/** The response has no content, so a navigation leaves the page in place. */
export async function startRecordingServer() {
  const requestPaths: (string | undefined)[] = [];
  const server = await startHttpServer((request, response) => {
    requestPaths.push(request.url);
    response.writeHead(204).end();
  }, 0);
  onTestFinished(server.stop);
  return { origin: getOrigin(server.port), requestPaths };
}
