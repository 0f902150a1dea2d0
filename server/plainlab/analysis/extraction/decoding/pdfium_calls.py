"""The PDFium functions that run for each character or page object, bound without argument conversion.

Converting the arguments takes two thirds of such a call through pypdfium2.raw. Without it nothing checks their types,
so pass only an int for an index and a ctypes pointer, such as `c_void_p(address)` or `byref(buffer)`, for the rest.
"""

import ctypes
from collections.abc import Callable
from ctypes import c_double, c_int, c_uint, c_void_p

import pypdfium2.raw as pdfium_c


def _bind_function[Result](
    function: c_void_p, result_type: "type[ctypes._SimpleCData[Result]]"
) -> Callable[..., Result]:
    # PYFUNCTYPE keeps the GIL, which takes longer to release and acquire than these functions run.
    return ctypes.cast(function, ctypes.PYFUNCTYPE(result_type))


get_code_point = _bind_function(pdfium_c.FPDFText_GetUnicode, c_uint)
is_generated = _bind_function(pdfium_c.FPDFText_IsGenerated, c_int)
get_font_size = _bind_function(pdfium_c.FPDFText_GetFontSize, c_double)
get_render_mode = _bind_function(pdfium_c.FPDFTextObj_GetTextRenderMode, c_int)
get_object_type = _bind_function(pdfium_c.FPDFPageObj_GetType, c_int)

# These return an address, or None for a null pointer.
get_text_object = _bind_function(pdfium_c.FPDFText_GetTextObject, c_void_p)
get_font = _bind_function(pdfium_c.FPDFTextObj_GetFont, c_void_p)
get_page_object = _bind_function(pdfium_c.FPDFPage_GetObject, c_void_p)
get_form_object = _bind_function(pdfium_c.FPDFFormObj_GetObject, c_void_p)

# These write to the buffers that follow the text page and the index.
read_box = _bind_function(pdfium_c.FPDFText_GetLooseCharBox, c_int)
read_matrix = _bind_function(pdfium_c.FPDFText_GetMatrix, c_int)
read_origin = _bind_function(pdfium_c.FPDFText_GetCharOrigin, c_int)
