(function () {
  let e = 1024 ** 2,
    t = 8 * e,
    n = /* @__PURE__ */ new Map();
  async function r(e) {
    for (let t of await self.clients.matchAll()) t.postMessage(e);
  }
  function i(e, t, i) {
    let a = Math.random();
    return new Promise((o) => {
      (n.set(a, o), r({ ask: a, id: e, offset: t, length: i }));
    }).finally(() => n.delete(a));
  }
  function a(t, n, a) {
    let o = n;
    return new ReadableStream({
      async pull(n) {
        let s = Math.min(a - o, e - (o % e)),
          c = await i(t, o, s);
        if (c?.bytes.length !== s) throw Error(`The file is no longer open.`);
        (n.enqueue(c.bytes), (o += s) < a || (n.close(), await r({ id: t, whole: !0 })));
      },
      cancel: () => r({ id: t, whole: !1 }),
    });
  }
  async function o(e, n) {
    let r = await i(e, 0, 0);
    if (!r) return new Response(null, { status: 404 });
    let o = r.saveAs ? null : /^bytes=(\d+)-(\d*)$/u.exec(n ?? ``),
      s = Number(o?.[1] ?? 0),
      c = o?.[2] ? Number(o[2]) : 1 / 0,
      l = o ? Math.min(r.size, c + 1, s + t) : r.size;
    if (s >= l) return new Response(null, { status: 416 });
    let u = new Headers({
      "Cache-Control": `no-store`,
      "Content-Length": String(l - s),
      "Content-Security-Policy": `default-src 'none'`,
      "Content-Type": r.mime,
      "X-Content-Type-Options": `nosniff`,
    });
    if (r.saveAs) {
      let e = encodeURIComponent(r.saveAs).replaceAll(`'`, `%27`);
      u.set(`Content-Disposition`, `attachment; filename*=UTF-8''${e}`);
    } else u.set(`Accept-Ranges`, `bytes`);
    return (
      o && u.set(`Content-Range`, `bytes ${s}-${l - 1}/${r.size}`),
      new Response(a(e, s, l), { status: o ? 206 : 200, headers: u })
    );
  }
  (self.addEventListener(`install`, () => void self.skipWaiting()),
    self.addEventListener(`message`, (e) => {
      e.data === `claim` ? e.waitUntil(self.clients.claim()) : n.get(e.data.ask)?.(e.data.piece);
    }),
    self.addEventListener(`fetch`, (e) => {
      let { pathname: t } = new URL(e.request.url);
      if (!t.startsWith(`/stream/`)) return;
      let n = t.slice(8);
      e.respondWith(o(n, e.request.headers.get(`Range`)));
    }));
})();
