import { colors } from '@theme/colors';
import { SafeHtml } from '@utils/html';

// Rows are blocks, because WebKit splits table rows across pages.
export const PDF_STYLES = new SafeHtml(`<style>
  @page {
    size: letter;
    margin: 36pt;
    @bottom-right { content: counter(page) ' / ' counter(pages); font: 9px sans-serif; color: ${colors.textMuted}; }
  }
  * { box-sizing: border-box; margin: 0; }
  body {
    font: 11px/1.4 -apple-system, Roboto, Helvetica, Arial, sans-serif;
    color: ${colors.text};
    overflow-wrap: anywhere;
    -webkit-print-color-adjust: exact;
  }
  header { padding: 24px; border-radius: 14px; background: ${colors.primary}; color: ${colors.textOnDark}; }
  header p { color: ${colors.textSecondaryOnDark}; font-size: 13px; }
  h1 { margin: 4px 0; font-size: 27px; line-height: 1.2; }
  .label, .columns { font-size: 10px; font-weight: 700; letter-spacing: 1px; text-transform: uppercase; }
  header .label { color: ${colors.accentOnDark}; font-size: 11px; }
  .secondary, .columns { color: ${colors.textSecondary}; }
  .totals { display: flex; margin: 12px 0 18px; padding: 14px 0; border-radius: 14px; background: ${colors.page}; }
  .totals div { flex: 1; padding: 0 24px; border-left: 1px solid ${colors.border}; }
  .totals div:first-child { border: 0; }
  .totals b { display: block; font-size: 22px; line-height: 1.2; }
  h2 { padding: 14px 0 6px; border-bottom: 2px solid ${colors.primary}; color: ${colors.primary}; font-size: 13px; }
  .unbreakable { page-break-inside: avoid; break-inside: avoid; }
  .job, .columns { display: flex; align-items: center; }
  .job { padding: 7px 0; border-bottom: 1px solid ${colors.border}; }
  .job b { font-size: 12px; }
  .yard { flex: 1; min-width: 0; padding-right: 12px; }
  .visit { width: 24%; padding-right: 12px; }
  .status { width: 13%; }
  .photo { position: relative; width: 104px; margin-left: 6px; }
  .photo img, .photo p { display: block; width: 104px; height: 72px; border-radius: 7px; object-fit: cover; }
  .photo p { background: ${colors.page}; color: ${colors.textSecondary}; font-size: 9px; line-height: 72px; text-align: center; }
  .photo span { position: absolute; bottom: 4px; left: 4px; padding: 0 5px; border-radius: 8px; background: ${colors.primaryDark}; color: ${colors.textOnDark}; font-size: 8px; font-weight: 700; }
  .tag { padding: 3px 8px; border-radius: 10px; background: ${colors.neutralTint}; color: ${colors.textSecondary}; font-size: 10px; font-weight: 700; white-space: nowrap; }
  .tag.completed, .tag.verified { background: ${colors.successTint}; color: ${colors.successText}; }
  .tag.flagged { background: ${colors.dangerTint}; color: ${colors.dangerText}; }
  .empty { margin-top: 8px; padding: 56px 0; border-top: 2px solid ${colors.primary}; font-size: 15px; text-align: center; }
  footer { padding-top: 14px; font-size: 9px; }
</style>`);
