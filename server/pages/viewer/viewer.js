import { getDocument, GlobalWorkerOptions, TouchManager } from './pdfjs/legacy/build/pdf.min.mjs';

const ZOOM_STEP = 1.25;
const IMAGE_ZOOM = { min: 1, max: 6 };
const RANGE_CHUNK_BYTES = 256 * 1024;
const PINCH_REDRAW_DELAY_MS = 300;

// The fragment never reaches the server or its logs.
const { url, mime, token } = Object.fromEntries(new URLSearchParams(window.location.hash.slice(1)));
const headers = { Authorization: `Bearer ${token}` };
const [container, pages, position, status, toolbar] = [
  'container',
  'pages',
  'position',
  'status',
  'toolbar',
].map((id) => document.getElementById(id));

const resolvePdfjsUrl = (path) => new URL(`pdfjs/${path}`, window.location.href).href;

// Both functions resolve to `zoomBy(factor, origin)` once the first page can be shown.

async function showPdf() {
  GlobalWorkerOptions.workerSrc = resolvePdfjsUrl('legacy/build/pdf.worker.min.mjs');
  const { EventBus, PDFViewer } = await import('./pdfjs/legacy/web/pdf_viewer.mjs');
  const pdf = await getDocument({
    url,
    httpHeaders: headers,
    rangeChunkSize: RANGE_CHUNK_BYTES,
    isEvalSupported: false,
    wasmUrl: resolvePdfjsUrl('wasm/'),
    iccUrl: resolvePdfjsUrl('iccs/'),
    cMapUrl: resolvePdfjsUrl('cmaps/'),
    standardFontDataUrl: resolvePdfjsUrl('standard_fonts/'),
  }).promise;

  const eventBus = new EventBus();
  const viewer = new PDFViewer({ container, eventBus });
  const showPageNumber = ({ pageNumber }) =>
    (position.textContent = `Page ${pageNumber} of ${pdf.numPages}`);
  const fitToWidth = () => (viewer.currentScaleValue = 'page-width');
  eventBus.on('pagesinit', fitToWidth);
  window.addEventListener('resize', fitToWidth);
  eventBus.on('pagechanging', showPageNumber);
  viewer.setDocument(pdf);
  showPageNumber({ pageNumber: 1 });
  return (scaleFactor, origin) =>
    viewer.updateScale({ scaleFactor, origin, drawingDelay: PINCH_REDRAW_DELAY_MS });
}

async function showImage() {
  const response = await fetch(url, { headers });
  if (!response.ok) throw new Error(`Image request returned HTTP ${response.status}`);
  const image = Object.assign(new Image(), {
    src: URL.createObjectURL(await response.blob()),
    alt: 'Shared image',
  });
  await image.decode();
  pages.append(image);

  let zoom = 1;
  function zoomBy(factor, [x, y] = [container.clientWidth / 2, container.clientHeight / 2]) {
    const previousZoom = zoom;
    const { scrollLeft, scrollTop } = container;
    zoom = Math.min(Math.max(zoom * factor, IMAGE_ZOOM.min), IMAGE_ZOOM.max);
    image.style.width = `${zoom * 100}%`;
    position.textContent = `${Math.round(zoom * 100)}%`;
    container.scrollTo(
      ((scrollLeft + x) * zoom) / previousZoom - x,
      ((scrollTop + y) * zoom) / previousZoom - y,
    );
  }
  zoomBy(1);
  return zoomBy;
}

function enableZoom(zoomBy) {
  document.getElementById('zoom-in').addEventListener('click', () => zoomBy(ZOOM_STEP));
  document.getElementById('zoom-out').addEventListener('click', () => zoomBy(1 / ZOOM_STEP));
  new TouchManager({
    container,
    onPinching: (origin, previousDistance, distance) => zoomBy(distance / previousDistance, origin),
    signal: new AbortController().signal,
  });
  toolbar.hidden = false;
}

try {
  enableZoom(await (mime === 'application/pdf' ? showPdf() : showImage()));
  status.hidden = true;
} catch (error) {
  status.textContent =
    error.name === 'PasswordException'
      ? 'This PDF needs a password. Use Share to open it in another app.'
      : "This file couldn't be opened. It may be damaged or no longer shared.";
}
