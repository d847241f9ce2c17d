import type { FastifyReply } from 'fastify';
import type { ComponentChildren, VNode } from 'preact';
import { render } from 'preact-render-to-string';

interface HtmlProps {
  language: string;
  title: string;
  children: ComponentChildren;
}

export const Html = ({ language, title, children }: HtmlProps) => (
  <html lang={language}>
    <head>
      <meta charset="utf-8" />
      <meta name="viewport" content="width=device-width, initial-scale=1" />
      <title>{title}</title>
      <link rel="icon" href="/static/mark.svg" />
      <link rel="stylesheet" href="/static/pages.css" />
    </head>
    <body>{children}</body>
  </html>
);

export const sendHtml = (reply: FastifyReply, page: VNode) =>
  reply.type('text/html; charset=utf-8').send(`<!doctype html>${render(page)}`);
