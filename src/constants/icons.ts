import accessPoint from '@iconify-icons/mdi/access-point';
import alert from '@iconify-icons/mdi/alert';
import alertCircle from '@iconify-icons/mdi/alert-circle';
import alertCircleOutline from '@iconify-icons/mdi/alert-circle-outline';
import alertOutline from '@iconify-icons/mdi/alert-outline';
import archiveOutline from '@iconify-icons/mdi/archive-outline';
import arrowLeft from '@iconify-icons/mdi/arrow-left';
import autoFix from '@iconify-icons/mdi/auto-fix';
import backupRestore from '@iconify-icons/mdi/backup-restore';
import bellOffOutline from '@iconify-icons/mdi/bell-off-outline';
import bellOutline from '@iconify-icons/mdi/bell-outline';
import bellPlusOutline from '@iconify-icons/mdi/bell-plus-outline';
import calendarBlankOutline from '@iconify-icons/mdi/calendar-blank-outline';
import calendarClock from '@iconify-icons/mdi/calendar-clock';
import calendarEdit from '@iconify-icons/mdi/calendar-edit';
import calendarMonth from '@iconify-icons/mdi/calendar-month';
import calendarOutline from '@iconify-icons/mdi/calendar-outline';
import calendarText from '@iconify-icons/mdi/calendar-text';
import cancel from '@iconify-icons/mdi/cancel';
import cellphone from '@iconify-icons/mdi/cellphone';
import cellphoneArrowDown from '@iconify-icons/mdi/cellphone-arrow-down';
import cellphoneCog from '@iconify-icons/mdi/cellphone-cog';
import check from '@iconify-icons/mdi/check';
import checkAll from '@iconify-icons/mdi/check-all';
import checkCircle from '@iconify-icons/mdi/check-circle';
import checkCircleOutline from '@iconify-icons/mdi/check-circle-outline';
import checkboxBlankOutline from '@iconify-icons/mdi/checkbox-blank-outline';
import checkboxMarked from '@iconify-icons/mdi/checkbox-marked';
import checkboxMultipleMarkedOutline from '@iconify-icons/mdi/checkbox-multiple-marked-outline';
import chevronLeft from '@iconify-icons/mdi/chevron-left';
import chevronRight from '@iconify-icons/mdi/chevron-right';
import circle from '@iconify-icons/mdi/circle';
import circleOutline from '@iconify-icons/mdi/circle-outline';
import clockAlertOutline from '@iconify-icons/mdi/clock-alert-outline';
import clockEditOutline from '@iconify-icons/mdi/clock-edit-outline';
import clockOutline from '@iconify-icons/mdi/clock-outline';
import close from '@iconify-icons/mdi/close';
import cogOffOutline from '@iconify-icons/mdi/cog-off-outline';
import cogOutline from '@iconify-icons/mdi/cog-outline';
import contentCopy from '@iconify-icons/mdi/content-copy';
import deleteOutline from '@iconify-icons/mdi/delete-outline';
import dotsHorizontal from '@iconify-icons/mdi/dots-horizontal';
import dotsVertical from '@iconify-icons/mdi/dots-vertical';
import download from '@iconify-icons/mdi/download';
import earth from '@iconify-icons/mdi/earth';
import electricSwitch from '@iconify-icons/mdi/electric-switch';
import exclamation from '@iconify-icons/mdi/exclamation';
import eyeOffOutline from '@iconify-icons/mdi/eye-off-outline';
import eyeOutline from '@iconify-icons/mdi/eye-outline';
import factory from '@iconify-icons/mdi/factory';
import fileAlertOutline from '@iconify-icons/mdi/file-alert-outline';
import fileImportOutline from '@iconify-icons/mdi/file-import-outline';
import folderOpenOutline from '@iconify-icons/mdi/folder-open-outline';
import formatListNumbered from '@iconify-icons/mdi/format-list-numbered';
import help from '@iconify-icons/mdi/help';
import helpNetworkOutline from '@iconify-icons/mdi/help-network-outline';
import history from '@iconify-icons/mdi/history';
import informationOutline from '@iconify-icons/mdi/information-outline';
import keyRemove from '@iconify-icons/mdi/key-remove';
import keyVariant from '@iconify-icons/mdi/key-variant';
import labelOutline from '@iconify-icons/mdi/label-outline';
import lockAlertOutline from '@iconify-icons/mdi/lock-alert-outline';
import lockOpenVariant from '@iconify-icons/mdi/lock-open-variant';
import lockOutline from '@iconify-icons/mdi/lock-outline';
import logout from '@iconify-icons/mdi/logout';
import magnify from '@iconify-icons/mdi/magnify';
import menuDown from '@iconify-icons/mdi/menu-down';
import menuUp from '@iconify-icons/mdi/menu-up';
import minus from '@iconify-icons/mdi/minus';
import notEqualVariant from '@iconify-icons/mdi/not-equal-variant';
import pencil from '@iconify-icons/mdi/pencil';
import pencilOutline from '@iconify-icons/mdi/pencil-outline';
import play from '@iconify-icons/mdi/play';
import plus from '@iconify-icons/mdi/plus';
import power from '@iconify-icons/mdi/power';
import pulse from '@iconify-icons/mdi/pulse';
import radar from '@iconify-icons/mdi/radar';
import radioboxBlank from '@iconify-icons/mdi/radiobox-blank';
import radioboxMarked from '@iconify-icons/mdi/radiobox-marked';
import refresh from '@iconify-icons/mdi/refresh';
import remote from '@iconify-icons/mdi/remote';
import schoolOutline from '@iconify-icons/mdi/school-outline';
import send from '@iconify-icons/mdi/send';
import shareVariantOutline from '@iconify-icons/mdi/share-variant-outline';
import shieldCheckOutline from '@iconify-icons/mdi/shield-check-outline';
import shieldLockOutline from '@iconify-icons/mdi/shield-lock-outline';
import snowflake from '@iconify-icons/mdi/snowflake';
import stop from '@iconify-icons/mdi/stop';
import swapHorizontal from '@iconify-icons/mdi/swap-horizontal';
import tableColumn from '@iconify-icons/mdi/table-column';
import timerOutline from '@iconify-icons/mdi/timer-outline';
import tune from '@iconify-icons/mdi/tune';
import tuneVariant from '@iconify-icons/mdi/tune-variant';
import upload from '@iconify-icons/mdi/upload';
import volumeHigh from '@iconify-icons/mdi/volume-high';
import weatherSunny from '@iconify-icons/mdi/weather-sunny';
import wifi from '@iconify-icons/mdi/wifi';
import wifiAlert from '@iconify-icons/mdi/wifi-alert';
import wifiCheck from '@iconify-icons/mdi/wifi-check';
import wifiCog from '@iconify-icons/mdi/wifi-cog';
import wifiLock from '@iconify-icons/mdi/wifi-lock';
import wifiOff from '@iconify-icons/mdi/wifi-off';
import wifiStrength1 from '@iconify-icons/mdi/wifi-strength-1';
import wifiStrength1Lock from '@iconify-icons/mdi/wifi-strength-1-lock';
import wifiStrength2 from '@iconify-icons/mdi/wifi-strength-2';
import wifiStrength2Lock from '@iconify-icons/mdi/wifi-strength-2-lock';
import wifiStrength4 from '@iconify-icons/mdi/wifi-strength-4';
import wifiStrength4Lock from '@iconify-icons/mdi/wifi-strength-4-lock';

/**
 * The Material Design Icons that the app and its date picker use. Importing each one keeps the
 * set's 1.3 MB font out of the bundle.
 */
export const ICONS = {
  'access-point': accessPoint,
  alert,
  'alert-circle': alertCircle,
  'alert-circle-outline': alertCircleOutline,
  'alert-outline': alertOutline,
  'archive-outline': archiveOutline,
  'arrow-left': arrowLeft,
  'auto-fix': autoFix,
  'backup-restore': backupRestore,
  'bell-off-outline': bellOffOutline,
  'bell-outline': bellOutline,
  'bell-plus-outline': bellPlusOutline,
  'calendar-blank-outline': calendarBlankOutline,
  'calendar-clock': calendarClock,
  'calendar-edit': calendarEdit,
  'calendar-month': calendarMonth,
  'calendar-outline': calendarOutline,
  'calendar-text': calendarText,
  cancel,
  cellphone,
  'cellphone-arrow-down': cellphoneArrowDown,
  'cellphone-cog': cellphoneCog,
  check,
  'check-all': checkAll,
  'check-circle': checkCircle,
  'check-circle-outline': checkCircleOutline,
  'checkbox-blank-outline': checkboxBlankOutline,
  'checkbox-marked': checkboxMarked,
  'checkbox-multiple-marked-outline': checkboxMultipleMarkedOutline,
  'chevron-left': chevronLeft,
  'chevron-right': chevronRight,
  circle,
  'circle-outline': circleOutline,
  'clock-alert-outline': clockAlertOutline,
  'clock-edit-outline': clockEditOutline,
  'clock-outline': clockOutline,
  close,
  'cog-off-outline': cogOffOutline,
  'cog-outline': cogOutline,
  'content-copy': contentCopy,
  'delete-outline': deleteOutline,
  'dots-horizontal': dotsHorizontal,
  'dots-vertical': dotsVertical,
  download,
  earth,
  'electric-switch': electricSwitch,
  exclamation,
  'eye-off-outline': eyeOffOutline,
  'eye-outline': eyeOutline,
  factory,
  'file-alert-outline': fileAlertOutline,
  'file-import-outline': fileImportOutline,
  'folder-open-outline': folderOpenOutline,
  'format-list-numbered': formatListNumbered,
  help,
  'help-network-outline': helpNetworkOutline,
  history,
  'information-outline': informationOutline,
  'key-remove': keyRemove,
  'key-variant': keyVariant,
  'label-outline': labelOutline,
  'lock-alert-outline': lockAlertOutline,
  'lock-open-variant': lockOpenVariant,
  'lock-outline': lockOutline,
  logout,
  magnify,
  'menu-down': menuDown,
  'menu-up': menuUp,
  minus,
  'not-equal-variant': notEqualVariant,
  pencil,
  'pencil-outline': pencilOutline,
  play,
  plus,
  power,
  pulse,
  radar,
  'radiobox-blank': radioboxBlank,
  'radiobox-marked': radioboxMarked,
  refresh,
  remote,
  'school-outline': schoolOutline,
  send,
  'share-variant-outline': shareVariantOutline,
  'shield-check-outline': shieldCheckOutline,
  'shield-lock-outline': shieldLockOutline,
  snowflake,
  stop,
  'swap-horizontal': swapHorizontal,
  'table-column': tableColumn,
  'timer-outline': timerOutline,
  tune,
  'tune-variant': tuneVariant,
  upload,
  'volume-high': volumeHigh,
  'weather-sunny': weatherSunny,
  wifi,
  'wifi-alert': wifiAlert,
  'wifi-check': wifiCheck,
  'wifi-cog': wifiCog,
  'wifi-lock': wifiLock,
  'wifi-off': wifiOff,
  'wifi-strength-1': wifiStrength1,
  'wifi-strength-1-lock': wifiStrength1Lock,
  'wifi-strength-2': wifiStrength2,
  'wifi-strength-2-lock': wifiStrength2Lock,
  'wifi-strength-4': wifiStrength4,
  'wifi-strength-4-lock': wifiStrength4Lock,
};
