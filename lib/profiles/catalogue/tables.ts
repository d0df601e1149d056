import type { Family } from '../families';
import cTable from './c.json';
import chsTable from './chs.json';
import flatTable from './flat.json';
import gaugeTable from './gauge.json';
import heaTable from './hea.json';
import hebTable from './heb.json';
import hemTable from './hem.json';
import hexTable from './hex.json';
import hpTable from './hp.json';
import hssTable from './hss.json';
import hssRoundTable from './hss-round.json';
import ipeTable from './ipe.json';
import ipnTable from './ipn.json';
import lTable from './l.json';
import lTubeTable from './l-tube.json';
import mTable from './m.json';
import mcTable from './mc.json';
import pfcTable from './pfc.json';
import pipeTable from './pipe.json';
import rhsTable from './rhs.json';
import roundTable from './round.json';
import sTable from './s.json';
import shsTable from './shs.json';
import squareTable from './square.json';
import tTable from './t.json';
import threadedTable from './threaded.json';
import tTubeTable from './t-tube.json';
import ubTable from './ub.json';
import ucTable from './uc.json';
import unpTable from './unp.json';
import upeTable from './upe.json';
import usFlatTable from './us-flat.json';
import usLTable from './us-l.json';
import usRoundTable from './us-round.json';
import usSquareTable from './us-square.json';
import wTable from './w.json';
import wtTable from './wt.json';
import zTubeTable from './z-tube.json';

export type CatalogueTable = { columns: string[]; rows: unknown[][] };

export const TABLES: Record<Family, CatalogueTable> = {
  C: cTable,
  CHS: chsTable,
  FLAT: flatTable,
  GAUGE: gaugeTable,
  HEA: heaTable,
  HEB: hebTable,
  HEM: hemTable,
  HEX: hexTable,
  HP: hpTable,
  HSS: hssTable,
  HSS_ROUND: hssRoundTable,
  IPE: ipeTable,
  IPN: ipnTable,
  L: lTable,
  L_TUBE: lTubeTable,
  M: mTable,
  MC: mcTable,
  PFC: pfcTable,
  PIPE: pipeTable,
  RHS: rhsTable,
  ROUND: roundTable,
  S: sTable,
  SHS: shsTable,
  SQUARE: squareTable,
  T: tTable,
  THREADED: threadedTable,
  T_TUBE: tTubeTable,
  UB: ubTable,
  UC: ucTable,
  UNP: unpTable,
  UPE: upeTable,
  US_FLAT: usFlatTable,
  US_L: usLTable,
  US_ROUND: usRoundTable,
  US_SQUARE: usSquareTable,
  W: wTable,
  WT: wtTable,
  Z_TUBE: zTubeTable,
};
