import {
  APP_HOME_URL,
  buildAppUrl,
  buildLinkUrl,
  LINK_PATH_PREFIX,
  parseLink,
} from '@dandali/common/links.js';
import { getInitials, normalizeLine } from '@dandali/common/text.js';
import { mdiCloudAlertOutline, mdiLinkVariantOff } from './icons.js';
import { buildErrorResponse } from '../../lib/errorResponse.js';
import { NotFoundError } from '../../lib/errors.js';
import { getRequestLanguage } from '../../lib/translation.js';
import { PAGE_ROUTE_OPTIONS, renderPage } from '../../plugins/pages.js';
import { buildExcerpt } from '../content/articles.js';
import {
  getArticlePage,
  getEventPage,
  getPodcastPage,
} from './contentPages.js';
import { getPitchPage, getProgrammePage } from './fundingPages.js';
import { getLocale } from './locale.js';
import {
  getInvitationPage,
  getMembersOnlyPage,
  listBenefits,
} from './memberPages.js';
import { getPreviewImagePath } from './previewImages.js';
import { getBusinessPage, getListingPage } from './shopPages.js';
import { getJobPage, getMentorPage } from './workPages.js';

/** Link type to `getPage(context, locale, link)`, which returns the page model of docs/links.md or throws NotFoundError. */
const PAGE_GETTERS = {
  business: getBusinessPage,
  listing: getListingPage,
  job: getJobPage,
  mentor: getMentorPage,
  pitch: getPitchPage,
  programme: getProgrammePage,
  article: getArticlePage,
  podcast: getPodcastPage,
  event: getEventPage,
  post: getMembersOnlyPage,
  profile: getMembersOnlyPage,
  invitation: getInvitationPage,
};

function buildOpenGraph({ PUBLIC_URL }, link, { summary, coverUrl, owner }) {
  const imageUrl = coverUrl ?? owner?.imageUrl;
  return {
    url: buildLinkUrl(PUBLIC_URL, link),
    description: buildExcerpt(
      normalizeLine(summary.filter(Boolean).join(' · ')),
    ),
    imageUrl: PUBLIC_URL + getPreviewImagePath(imageUrl),
    cardType: imageUrl && !coverUrl ? 'summary' : 'summary_large_image',
  };
}

function getDownloadUrls(config) {
  return {
    androidDownloadUrl: config.ANDROID_DOWNLOAD_URL,
    iosDownloadUrl: config.IOS_DOWNLOAD_URL,
  };
}

async function renderLinkPage(request, reply) {
  const { context } = request.server;
  const { config } = context;
  const [type, id] = request.params['*'].split('/');
  const link = parseLink({ type, id });
  if (!link) {
    throw new NotFoundError('The path has an invalid link type or id');
  }
  const locale = getLocale(getRequestLanguage(request));
  const page = await PAGE_GETTERS[type](context, locale, link);
  // Caches must revalidate, so that hiding an item takes effect immediately.
  reply.header('cache-control', 'no-cache');
  return renderPage(reply, `publicPages/${page.template ?? 'item'}`, {
    page,
    getInitials,
    openGraph: buildOpenGraph(config, link, page),
    appUrl: buildAppUrl(link),
    ...getDownloadUrls(config),
  });
}

function renderErrorPage(error, request, reply) {
  const { statusCode } = buildErrorResponse(error, request.log);
  const { t } = getLocale(getRequestLanguage(request));
  const page =
    statusCode === 404
      ? {
          icon: mdiLinkVariantOff,
          title: t('pages.notFound.title'),
          message: t('pages.notFound.message'),
        }
      : {
          icon: mdiCloudAlertOutline,
          title: t('pages.failure.title'),
          message: t('pages.failure.message'),
        };
  return renderPage(reply.code(statusCode), 'publicPages/error', {
    page: {
      ...page,
      benefits: listBenefits(t),
      actionLabel: t('pages.launchApp'),
    },
    appUrl: APP_HOME_URL,
    ...getDownloadUrls(request.server.context.config),
  });
}

/** Register it as a plugin, so that its HTML error handler stays local. */
export async function registerPageRoutes(app) {
  app.setErrorHandler(renderErrorPage);
  app.get(`${LINK_PATH_PREFIX}/*`, PAGE_ROUTE_OPTIONS, renderLinkPage);
}
