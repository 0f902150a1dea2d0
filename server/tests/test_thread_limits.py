import os
import subprocess
import sys

import pytest

from dev.settings import SERVER_DIRECTORY

THREAD_VARIABLE_PREFIXES = ("OMP_", "OPENBLAS_", "OPENCV_")
# The libraries load before the `ocr` package, as they do after a crop or in the assistant.
SCRIPT = """
import {entry_module}
import ctypes, cv2, numpy, tesserocr, threadpoolctl
import plainlab.analysis.extraction.ocr

pools = {{pool["user_api"]: pool for pool in threadpoolctl.threadpool_info()}}
openmp = ctypes.CDLL(pools["openmp"]["filepath"])
print(cv2.getNumThreads(), pools["blas"]["num_threads"], openmp.omp_get_thread_limit())
"""


@pytest.mark.parametrize("entry_module", ["plainlab.worker", "plainlab.analysis.cli"])
def test_opencv_openblas_and_openmp_use_one_thread_in_any_import_order(entry_module):
    environment = {name: value for name, value in os.environ.items() if not name.startswith(THREAD_VARIABLE_PREFIXES)}
    command = [sys.executable, "-c", SCRIPT.format(entry_module=entry_module)]

    output = subprocess.check_output(command, cwd=SERVER_DIRECTORY, env=environment, text=True)

    assert output.split() == ["1", "1", "1"]
