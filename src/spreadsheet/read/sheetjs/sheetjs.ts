// A browser fetches this as a script of its own. Code of ours in it would be shared with another
// script, and what scripts share is fetched at every launch.
import { set_cptable } from '@e965/xlsx';
import * as codePages from '@e965/xlsx/dist/cpexcel';

// Workbooks from before Excel 97 hold their text in the code page of their country.
set_cptable(codePages);

export { read, utils } from '@e965/xlsx';
