import { Readable } from 'node:stream';
import { type BusinessDocument, pdfName, typed } from '@baytill/domain';
import { HttpError } from '../http/errors';
import type { Feature } from '../http/feature';
import { doRounds } from '../rounds';
import { readShop } from '../sync/recordStore';
import { type Claim, claimMail, closeClaim, noteHandOver, tryAgainIn } from './mailClaims';
import { drawPdf } from './pdf/drawPdf';
import { readDocument } from './readDocument';

const ROUND_MS = 1000;
const MAILS_A_DAY = 1000;
const GIVE_UP_MS = 24 * 3_600_000;
const waitSeconds = (tries: number) => Math.min(600, 5 * 2 ** tries);

const MAY_HAVE_GONE = 'It may have arrived: ask before you send it again.';
const CUT_SHORT = `Sending was cut short. ${MAY_HAVE_GONE}`;

/** Plain text only, so nothing that a user typed can be read as markup. */
const coveringLetter = ({ title, reference, headline, seller }: BusinessDocument) => ({
  subject: `${title} ${reference} from ${seller.name}`,
  text: [
    'Hello,',
    `Your ${title.toLowerCase()} (${reference}) is attached.`,
    `${headline.label}: ${headline.value}`,
    [seller.name, ...seller.lines].join('\n'),
  ].join('\n\n'),
});

/** Why a mail must not be tried. SMTP cannot tell a repeat from a first send, so any doubt is a reason. */
function reasonToStop({ mail, handedOver, restoredAt, firstTryAt }: Claim): string | undefined {
  if (handedOver) {
    return CUT_SHORT;
  }
  if (restoredAt && Date.parse(mail.createdAt) < restoredAt.getTime()) {
    return `The server was restored from a backup. ${MAY_HAVE_GONE}`;
  }
  return Date.now() - firstTryAt.getTime() > GIVE_UP_MS
    ? 'The mail server did not take it for a whole day.'
    : undefined;
}

/** Sends the documents that Mail records ask for. Any number of instances may run one. */
export const postman: Feature = async (app, services) => {
  const { db, mailer, rateLimit } = services;
  const allowance = rateLimit({ name: 'document-mail', tries: MAILS_A_DAY, minutes: 24 * 60 });

  async function send(claim: Claim, beforeHandOver: () => Promise<unknown>): Promise<void> {
    const shop = await readShop(db, claim.shopId);
    const document = await readDocument(db, shop, claim.mail);
    const pdf = await drawPdf(document, shop);
    // The attachment is read only once the mail server has answered. Until then nothing can have left.
    async function* content() {
      await beforeHandOver();
      yield pdf;
    }
    await mailer.sendMail({
      ...coveringLetter(document),
      to: claim.mail.to,
      replyTo: typed.email.safeParse(shop.email).data,
      attachments: [{ filename: pdfName(document), content: Readable.from(content()) }],
    });
  }

  async function deliver(claim: Claim): Promise<unknown> {
    let handOver: Promise<unknown> | undefined;
    try {
      if (claim.tries === 1) {
        await allowance.spend(claim.shopId);
      }
      await send(claim, () => (handOver = noteHandOver(db, claim)));
    } catch (error) {
      if (error instanceof HttpError) {
        const overLimit = `A shop can send ${MAILS_A_DAY} e-mails a day. Try again tomorrow.`;
        return closeClaim(db, claim, error.statusCode === 429 ? overLimit : error.message);
      }
      // The mail server's own words may hold the address, so they stay out of the log.
      const { name, code, command, responseCode } = error as Error & {
        code?: string;
        command?: string;
        responseCode?: number;
      };
      app.log.warn({ reason: code ?? name, command, responseCode }, 'A document was not mailed');
      if (responseCode && responseCode >= 500 && (command === 'RCPT TO' || command === 'DATA')) {
        return closeClaim(db, claim, 'The mail server refused it. Check the address.');
      }
      await handOver;
      return handOver && !responseCode
        ? closeClaim(db, claim, CUT_SHORT)
        : tryAgainIn(db, claim, waitSeconds(claim.tries));
    }
    return closeClaim(db, claim);
  }

  doRounds(app, services, ROUND_MS, async stopping => {
    let claim: Claim | undefined;
    while (!stopping.aborted && (claim = await claimMail(db))) {
      const reason = reasonToStop(claim);
      await (reason ? closeClaim(db, claim, reason) : deliver(claim));
    }
  });
};
