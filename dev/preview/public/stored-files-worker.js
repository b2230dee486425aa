// Serves the preview's stored files under this worker's scope, as a phone serves file:// URLs.

const CONTENT_TYPES = {
  css: 'text/css',
  htm: 'text/html',
  html: 'text/html',
  js: 'text/javascript',
  mjs: 'text/javascript',
  svg: 'image/svg+xml',
};

/** What react-native-webview gives its top page. */
const MESSAGING_SCRIPT =
  '<script>ReactNativeWebView={postMessage:(data)=>parent.postMessage(data)}</script>';

function awaitRequest(request) {
  return new Promise((resolve, reject) => {
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
}

/** Reads the database of stand-ins/file-store.ts. */
async function readBlob(path) {
  const database = await awaitRequest(indexedDB.open('deckroam-preview-files'));
  const blob = await awaitRequest(database.transaction('files').objectStore('files').get(path));
  database.close();
  return blob;
}

async function createResponse(request) {
  const url = new URL(request.url);
  const scopePath = new URL(self.registration.scope).pathname;
  const path = decodeURIComponent(url.pathname.slice(scopePath.length));
  const blob = await readBlob(path);
  if (!blob) return new Response(null, { status: 404 });

  // The browser detects the type of images, fonts and media.
  const extension = path.split('.').pop().toLowerCase();
  const headers = { 'Content-Type': CONTENT_TYPES[extension] ?? 'application/octet-stream' };
  if (url.searchParams.has('top-page')) {
    return new Response(new Blob([blob, MESSAGING_SCRIPT]), { headers });
  }

  const start = /^bytes=(\d+)-/.exec(request.headers.get('Range'))?.[1];
  if (!start) return new Response(blob, { headers });
  headers['Content-Range'] = `bytes ${start}-${blob.size - 1}/${blob.size}`;
  return new Response(blob.slice(Number(start)), { status: 206, headers });
}

self.addEventListener('fetch', (event) => event.respondWith(createResponse(event.request)));
