// A web view reports its navigation to the app, but a cross-origin frame has to announce it.
window.parent.postMessage({ url: window.location.href }, '*');
