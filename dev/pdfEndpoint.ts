import type { IncomingMessage, ServerResponse } from 'node:http';
import { text } from 'node:stream/consumers';
import { chromium } from '@playwright/test';
import { getChromiumLaunchOptions } from './chromium';

async function printHtml(html: string): Promise<Uint8Array> {
  const browser = await chromium.launch(getChromiumLaunchOptions());
  try {
    // The HTML comes from the network, so it may neither run scripts nor load anything.
    const page = await browser.newPage({ javaScriptEnabled: false, offline: true });
    await page.setContent(html);
    return await page.pdf({ preferCSSPageSize: true, printBackground: true });
  } finally {
    await browser.close();
  }
}

/** Middleware for POST /__dev/pdf: in a browser, expo-print cannot turn HTML into a PDF. */
export async function handlePdfRequest(
  request: IncomingMessage,
  response: ServerResponse,
  next: () => void,
): Promise<void> {
  if (request.method !== 'POST' || request.url !== '/__dev/pdf') return next();
  try {
    const pdf = await printHtml(await text(request));
    response.writeHead(200, { 'content-type': 'application/pdf' }).end(pdf);
  } catch (error) {
    console.error('POST /__dev/pdf failed', error);
    response.writeHead(500).end();
  }
}
