import type { RequestListener } from 'node:http';
import { createElement as h } from 'react';
import { renderToStaticMarkup } from 'react-dom/server';
import type { MailCatcher } from './mailCatcher';

/** The caught mail, newest first, and each attachment at /<mail>/<attachment>. */
export const mailPage =
  ({ mails }: MailCatcher): RequestListener =>
  (request, response) => {
    const [, mailIndex, fileIndex] = request.url!.split('/').map(part => parseInt(part, 10));
    const file = mails[mailIndex!]?.attachments[fileIndex!];
    if (file) {
      response.writeHead(200, { 'content-type': file.contentType }).end(file.content);
      return;
    }
    const cards = mails.map((mail, index) =>
      h(
        'article',
        { key: index },
        h('h2', null, `${mail.subject}, to ${mail.to}`),
        h('pre', null, mail.text),
        mail.attachments.map(({ filename }, at) => h('a', { key: at, href: `/mail/${index}/${at}` }, filename)),
      ),
    );
    const page = h('body', { style: { fontFamily: 'sans-serif' } }, h('h1', null, 'Caught mail'), cards.reverse());
    response
      .writeHead(200, { 'content-type': 'text/html; charset=utf-8', refresh: '3' })
      .end(renderToStaticMarkup(page));
  };
